// TODO(catalog)
export const modelCommands = [];
