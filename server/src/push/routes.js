// TODO(alerts)
export function registerPushRoutes() {}
