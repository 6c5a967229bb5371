// TODO(alerts)
export const savedSearchJobs = [];
