// TODO(finds)
export async function findCollectionItem(_database, _setIdAndUserId) {
  return null;
}
