import { apiClient } from '../../service/apiClient.js';

/** The server shows its default page at each `url`, or redirects to the operator's own. */
export function listLegalDocuments() {
  const { baseURL } = apiClient.defaults;
  return [
    { icon: 'document-text-outline', label: 'Terms of use', url: `${baseURL}/terms` },
    { icon: 'shield-checkmark-outline', label: 'Privacy policy', url: `${baseURL}/privacy` },
  ];
}
