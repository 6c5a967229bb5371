// TODO(catalog)
export const modelJobs = [];
