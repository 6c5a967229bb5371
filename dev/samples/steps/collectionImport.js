const SAMPLE_SHEET = `Brand,Model,Serial,Manufactured,Condition,Hours,Bought,Paid,Repairs
Sony,BVM-20F1U,0020417,3/1998,Excellent,31200,2023-06-17,$900,Deflection board recapped
JVC,TM-H150CG,11862045,2004,Light burn-in,,2021-11-02,$120,
Zenith,B25A24Z,,,Needs a power switch,,,free,
`;

async function importSheet({ rgb_rosa: { api } }) {
  const form = new FormData();
  form.append('file', new Blob([SAMPLE_SHEET], { type: 'text/csv' }), 'sets.csv');
  await api.post('/collection/import', form);
}

export function listSteps(clients) {
  return [{ hoursAgo: 71, run: () => importSheet(clients) }];
}
