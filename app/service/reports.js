import { apiClient } from './apiClient.js';

export async function postReport(report) {
  await apiClient.post('/reports', report);
}

export async function fetchOpenReports({ page, signal }) {
  const { data } = await apiClient.get('/moderation/reports', { params: { page }, signal });
  return data;
}

export async function resolveReport(reportId, action) {
  await apiClient.post(`/moderation/reports/${reportId}/actions`, { action });
}
