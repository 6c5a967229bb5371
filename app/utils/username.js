/** `user` is null when the account has been deleted. */
export function formatUsername(user) {
  return user?.username ?? 'Deleted account';
}
