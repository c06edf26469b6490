/** Returns a storage key or a relative file path that belongs to one user. */
export function getUserPath(userId: string, ...segments: string[]): string {
  return ['users', userId, ...segments].join('/');
}
