// TODO(moderation)
export function registerModerationRoutes() {}
