// TODO(catalog)
export async function findModel(_database, _modelId) {
  return null;
}
