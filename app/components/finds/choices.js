export const KIND_CHOICES = new Map([
  ['spotted', { label: 'Spotted', icon: 'eye-outline' }],
  ['bought', { label: 'Bought', icon: 'bag-check-outline' }],
]);

export const SIGHTING_CHOICES = new Map([
  ['still_there', { label: 'Still there', icon: 'eye-outline' }],
  ['gone', { label: 'Gone', icon: 'eye-off-outline' }],
]);

export const VENUE_CHOICES = new Map([
  ['curb', { label: 'Curb' }],
  ['shop', { label: 'Shop' }],
  ['online', { label: 'Online' }],
  [null, { label: 'Elsewhere' }],
]);
