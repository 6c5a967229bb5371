// TODO(catalog)
export async function loadStarterCatalog(_transaction, _now) {}
