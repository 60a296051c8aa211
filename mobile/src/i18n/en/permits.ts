export const permits = {};
