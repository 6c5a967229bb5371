// TODO(ingestion)
export function registerIngestionRoutes() {}
