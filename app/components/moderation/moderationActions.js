import { formatUsername } from '../../utils/username.js';
import { TARGET_TYPE_DETAILS } from './targetTypes.js';

function nameTarget({ targetType, author }) {
  const { noun } = TARGET_TYPE_DETAILS[targetType];
  if (targetType === 'user') {
    return formatUsername(author);
  }
  return author ? `${author.username}'s ${noun}` : `${/^e/.test(noun) ? 'an' : 'a'} ${noun}`;
}

function describeRevert(revision) {
  return revision.kind === 'create'
    ? 'The model is removed from the catalog, and its sets are unlinked.'
    : 'The model gets its earlier values back, and the editor loses the points.';
}

function describeHide({ targetType, target }) {
  if (targetType === 'set') {
    return 'The set is no longer public. Anyone who owns it keeps their own record.';
  }
  const effect = `The ${TARGET_TYPE_DETAILS[targetType].noun} is hidden from everyone.`;
  return targetType === 'revision' ? `${effect} ${describeRevert(target)}` : effect;
}

function buildHidePrompt(report) {
  return {
    title: `Hide this ${TARGET_TYPE_DETAILS[report.targetType].noun}?`,
    message: describeHide(report),
  };
}

function buildRevertPrompt({ target }) {
  return {
    title: 'Revert this edit?',
    message: describeRevert(target),
  };
}

function buildBanPrompt(report) {
  const effect = "They are signed out everywhere and can't sign in again.";
  return {
    title: `Ban ${report.author.username}?`,
    message: report.actions.includes('hide') ? `${effect} ${describeHide(report)}` : effect,
  };
}

function buildMergePrompt() {
  return {
    tone: 'accent',
    title: 'Merge these sets?',
    message: 'They become one set with the listings, history, favorites and comments of both.',
  };
}

/** How the queue and the log present each action. Dismissing needs no confirmation. */
export const ACTION_DETAILS = {
  dismiss: {
    label: 'Dismiss',
    variant: 'secondary',
    successMessage: 'Report dismissed.',
    icon: 'checkmark-outline',
    describeLogItem: (item) => `Dismissed a report on ${nameTarget(item)}`,
  },
  revert: {
    label: 'Revert',
    variant: 'soft',
    buildPrompt: buildRevertPrompt,
    successMessage: 'Edit reverted.',
    icon: 'arrow-undo-outline',
    describeLogItem: (item) => `Reverted ${nameTarget(item)}`,
  },
  hide: {
    label: 'Hide',
    variant: 'soft',
    buildPrompt: buildHidePrompt,
    successMessage: 'Hidden. You can undo this in the log.',
    icon: 'eye-off-outline',
    describeLogItem: (item) => `Hid ${nameTarget(item)}`,
    buildUndoPrompt: (item) => ({
      title: 'Undo this hide?',
      message: `This brings back ${nameTarget(item)}.`,
    }),
  },
  ban: {
    label: 'Ban user',
    variant: 'dangerSoft',
    buildPrompt: buildBanPrompt,
    successMessage: 'User banned.',
    icon: 'ban-outline',
    describeLogItem: ({ author }) => `Banned ${formatUsername(author)}`,
    buildUndoPrompt: ({ hidesTarget }) => ({
      title: 'Undo this ban?',
      message: `They can sign in again${hidesTarget ? ', and what the ban hid comes back' : ''}.`,
    }),
  },
  merge: {
    label: 'Merge sets',
    variant: 'primary',
    buildPrompt: buildMergePrompt,
    successMessage: 'Sets merged.',
    icon: 'git-merge-outline',
    describeLogItem: () => 'Merged two sets',
    buildUndoPrompt: () => ({
      title: 'Undo this merge?',
      message: 'They become two sets again. Anything added since stays with the set that was kept.',
    }),
  },
};
