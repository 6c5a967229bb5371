import escapeHtml from 'escape-html';
import { sendWebPage } from '../http/webPage.js';
import { PRIVACY_PAGE } from './privacyPage.js';
import { TERMS_PAGE } from './termsPage.js';

function renderContactSection(contactUrl) {
  return contactUrl
    ? `<h2>Contact</h2><p>Send questions and requests to <a href="${escapeHtml(contactUrl)}">the operator</a>.</p>`
    : '';
}

export function registerLegalRoutes(app, { termsUrl, privacyUrl, contactUrl }) {
  function registerPage(path, { title, body }, replacementUrl) {
    app.get(path, { config: { access: 'public' } }, (_request, reply) =>
      replacementUrl
        ? reply.redirect(replacementUrl)
        : sendWebPage(reply, { title, body: body + renderContactSection(contactUrl) }),
    );
  }

  registerPage('/terms', TERMS_PAGE, termsUrl);
  registerPage('/privacy', PRIVACY_PAGE, privacyUrl);
}
