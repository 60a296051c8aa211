export const airspace = {};
