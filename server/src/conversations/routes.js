// TODO(social)
export function registerConversationRoutes() {}
