import { randomUUID } from 'node:crypto';
import { CODE_LIFETIME_MINUTES } from '@scanline-scout/common/schemas/accounts.js';
import escapeHtml from 'escape-html';

const TITLE = 'Delete your account';
const INTRODUCTION = `
<p>This permanently deletes your profile, points, messages, favorites, saved searches, collection
and private sets. It can't be undone.</p>
<p>Public sets you logged, your sightings, photos and comments, and your catalog edits stay, without
your name. Text of yours that was reported stays in that report until it is resolved. See the
<a href="privacy">privacy policy</a>.</p>`;

function renderClientIdInput() {
  return `<input type="hidden" name="clientId" value="${randomUUID()}">`;
}

function renderDeletionForm(credentialFields, { deleteContent, errorMessage }) {
  return `
${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
${INTRODUCTION}
<form method="post" action="delete-account">
  ${renderClientIdInput()}
  ${credentialFields}
  <label class="choice">
    <input type="checkbox" name="deleteContent" value="true" ${deleteContent ? 'checked' : ''}>
    Also delete my photos and comments
  </label>
  <button class="danger">Delete my account</button>
</form>`;
}

/** `form` is `{login, deleteContent?, errorMessage?}`. */
export function buildPasswordFormPage(form) {
  const credentialFields = `
  <label>Email or username
    <input name="login" value="${escapeHtml(form.login)}" autocomplete="username" autocapitalize="none" required>
  </label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required></label>`;
  const body = `${renderDeletionForm(credentialFields, form)}
<h2>Forgot your password?</h2>
<form method="post" action="delete-account-code">
  ${renderClientIdInput()}
  <label>Your account's email <input name="email" type="email" autocomplete="email" required></label>
  <button>Email me a code</button>
</form>`;
  return { title: TITLE, body };
}

export function buildCodeFormPage(form) {
  const email = escapeHtml(form.login);
  const credentialFields = `
  <p>If ${email} has an account, we've sent it a code that works for ${CODE_LIFETIME_MINUTES} minutes.</p>
  <input type="hidden" name="login" value="${email}">
  <label>Code <input name="code" inputmode="numeric" autocomplete="one-time-code" required></label>`;
  const body = `${renderDeletionForm(credentialFields, form)}
<p><a href="delete-account">Start again</a></p>`;
  return { title: TITLE, body };
}

export const DELETED_PAGE = {
  title: 'Your account has been deleted',
  body: '<p>Any phone that still has the app is signed out the next time it connects.</p>',
};
