export const SET_TYPE_DETAILS = {
  tv: { label: 'Television', shortLabel: 'TVs', icon: 'television-classic', tone: 'danger' },
  broadcast: {
    label: 'Broadcast monitor',
    shortLabel: 'PVM/BVM',
    icon: 'videocam-outline',
    tone: 'success',
  },
  computer: {
    label: 'Computer monitor',
    shortLabel: 'Computer',
    icon: 'desktop-classic',
    tone: 'warning',
  },
  arcade: { label: 'Arcade monitor', shortLabel: 'Arcade', icon: 'space-invaders', tone: 'purple' },
  other: { label: 'Other', shortLabel: 'Other', icon: 'shapes-outline', tone: 'pink' },
};
