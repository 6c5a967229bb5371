// TODO(accounts)
export const accountJobs = [];
