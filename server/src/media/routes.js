// TODO(native)
export function registerMediaRoutes() {}
