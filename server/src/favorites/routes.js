// TODO(accounts)
export function registerFavoriteRoutes() {}
