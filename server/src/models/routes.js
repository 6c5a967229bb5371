// TODO(catalog)
export function registerModelRoutes() {}
