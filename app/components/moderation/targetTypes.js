export const DUPLICATE_REASON = 'Duplicate';

/** How each of `REPORT_TARGET_TYPES` is presented, and the reasons offered for reporting it. */
export const TARGET_TYPE_DETAILS = {
  comment: {
    noun: 'comment',
    icon: 'chatbox-outline',
    reasons: ['Spam', 'Abusive', 'False info', 'Other'],
  },
  message: {
    noun: 'message',
    icon: 'mail-outline',
    reasons: ['Spam', 'Abusive', 'Scam', 'Other'],
  },
  set: {
    noun: 'set',
    icon: 'television-classic',
    reasons: [DUPLICATE_REASON, 'Not a CRT', 'Scam', 'Offensive', 'Other'],
  },
  entry: {
    noun: 'entry',
    icon: 'eye-outline',
    reasons: ['False info', 'Spam', 'Offensive', 'Other'],
  },
  revision: {
    noun: 'edit',
    icon: 'create-outline',
    reasons: ['False info', 'Vandalism', 'Spam', 'Other'],
  },
  user: {
    noun: 'user',
    icon: 'person-outline',
    reasons: ['Spam', 'Abusive', 'Scam', 'Other'],
  },
};
