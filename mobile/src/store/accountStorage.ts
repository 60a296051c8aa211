/** The prefix of every storage key, and the directory of every file, that belongs to an account. */
export function getAccountPath(userId: string, name = ''): string {
  return `accounts/${userId}/${name}`;
}
