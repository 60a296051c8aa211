export const sync = { errors: {} };
