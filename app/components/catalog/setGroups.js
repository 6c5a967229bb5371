import { formatDate } from '../../utils/dates.js';
import { formatLocality } from '../../utils/setLocation.js';

/** The groups of a model's sets. `getSubtitle` replaces a row's location. */
export const SET_GROUPS = {
  for_sale: { title: 'For sale', emptyText: 'None is for sale right now.' },
  past: {
    title: 'Sold and ended',
    getSubtitle: (set) =>
      [set.endedAt && formatDate(set.endedAt), formatLocality(set)].filter(Boolean).join(' · '),
  },
  owned: { title: 'In collections' },
};
