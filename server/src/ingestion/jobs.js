// TODO(ingestion)
export const ingestionJobs = [];
