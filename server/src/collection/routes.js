// TODO(finds)
export function registerCollectionRoutes() {}
