// TODO(finds)
export function registerFindRoutes() {}
