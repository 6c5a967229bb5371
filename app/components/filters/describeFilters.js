export { describeFilters } from '../../utils/describeFilters.js';

export const SOURCE_LABELS = { marketplace: 'Listings', community: 'Community finds' };
