// TODO(finds)
export async function findOwnFind(_database, _setIdAndUserId) {
  return null;
}
