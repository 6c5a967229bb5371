// TODO(native)
export const mediaJobs = [];
