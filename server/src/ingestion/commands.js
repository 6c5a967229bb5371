// TODO(ingestion)
export const ingestionCommands = [];
