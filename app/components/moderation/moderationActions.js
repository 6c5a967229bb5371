import { TARGET_TYPE_DETAILS } from './targetTypes.js';

function describeRevert(revision) {
  return revision.kind === 'create'
    ? 'The model is removed from the catalog, and its sets are unlinked.'
    : 'The model gets its earlier values back, and the editor loses the points.';
}

function describeHide({ targetType, target }) {
  const effect = `The ${TARGET_TYPE_DETAILS[targetType].noun} is hidden from everyone.`;
  return targetType === 'revision' ? `${effect} ${describeRevert(target)}` : effect;
}

function buildHidePrompt(report) {
  return {
    icon: 'eye-off-outline',
    title: `Hide this ${TARGET_TYPE_DETAILS[report.targetType].noun}?`,
    message: `${describeHide(report)} This can't be undone.`,
  };
}

function buildRevertPrompt({ target }) {
  return {
    icon: 'arrow-undo-outline',
    title: 'Revert this edit?',
    message: describeRevert(target),
  };
}

function buildBanPrompt(report) {
  const effect = 'They are signed out everywhere and can never sign in again.';
  return {
    icon: 'ban-outline',
    title: `Ban ${report.author.username}?`,
    message: report.actions.includes('hide') ? `${effect} ${describeHide(report)}` : effect,
  };
}

function buildMergePrompt() {
  return {
    icon: 'git-merge-outline',
    tone: 'accent',
    title: 'Merge these sets?',
    message:
      "They become one set with the listings, history, favorites and comments of both. This can't be undone.",
  };
}

/** The button, confirmation and success message of each action. Dismissing needs no confirmation. */
export const ACTION_DETAILS = {
  dismiss: { label: 'Dismiss', variant: 'secondary', successMessage: 'Report dismissed.' },
  revert: {
    label: 'Revert',
    variant: 'soft',
    buildPrompt: buildRevertPrompt,
    successMessage: 'Edit reverted.',
  },
  hide: {
    label: 'Hide',
    variant: 'soft',
    buildPrompt: buildHidePrompt,
    successMessage: 'Hidden from everyone.',
  },
  ban: {
    label: 'Ban user',
    variant: 'dangerSoft',
    buildPrompt: buildBanPrompt,
    successMessage: 'User banned.',
  },
  merge: {
    label: 'Merge sets',
    variant: 'primary',
    buildPrompt: buildMergePrompt,
    successMessage: 'Sets merged.',
  },
};
