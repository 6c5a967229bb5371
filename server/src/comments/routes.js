// TODO(social)
export function registerCommentRoutes() {}
