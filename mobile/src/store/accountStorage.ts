/** The prefix of every storage key, and the directory of every file, that belongs to an account. */
export function getAccountPath(userId: string, name = ''): string {
  return `accounts/${userId}/${name}`;
}

/** The name of each file in this directory starts with its attachment's id. */
export function getAttachmentsDirectory(userId: string): string {
  return getAccountPath(userId, 'attachments');
}
