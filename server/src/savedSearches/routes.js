// TODO(alerts)
export function registerSavedSearchRoutes() {}
