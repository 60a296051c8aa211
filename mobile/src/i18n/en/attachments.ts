export const attachments = { errors: {} };
