// TODO(accounts)
export function registerAccountRoutes() {}
