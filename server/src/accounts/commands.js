// TODO(accounts)
export const accountCommands = [];
