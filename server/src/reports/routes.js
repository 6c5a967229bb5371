// TODO(moderation)
export function registerReportRoutes() {}
