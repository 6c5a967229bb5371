import {
  CONDITION_LABELS,
  formatFactsLine,
  getEndedLabel,
} from '@scanline-scout/common/setFacts.js';
import { describePrice, formatShippingCost } from '@scanline-scout/common/setPrice.js';
import escapeHtml from 'escape-html';
import { createIdParamsSchema } from '../http/validation.js';
import { sendWebPage } from '../http/webPage.js';
import { readSet } from '../sets/setQueries.js';

const STYLES = `
  h1 { font-size: 20px }
  img { width: 100%; aspect-ratio: 4 / 3; object-fit: cover; border-radius: 12px }
  p { margin: 4px 0 }
  a { display: block; margin-top: 8px; padding: 12px; border-radius: 12px; font-weight: 600; text-align: center; text-decoration: none }
  .price { font-size: 24px; font-weight: 700; color: var(--accent) }
  .button { margin-top: 20px; color: #fff; background: #2563eb }`;

// One page for a missing, private or hidden set, so that it does not tell which.
const NOT_FOUND_PAGE = {
  title: 'No longer here',
  body: '<p>This set was removed, or the link is wrong.</p>',
};

// A listing's photo is on its marketplace's host.
const HELMET_OPTIONS = { contentSecurityPolicy: { directives: { imgSrc: ["'self'", 'https:'] } } };

function formatPriceLine(set, now) {
  const endedLabel = getEndedLabel(set, now);
  const price = describePrice(set);
  if (endedLabel || !price) {
    return endedLabel;
  }
  return [price.amount, formatShippingCost(set, set.country), price.note && `(${price.note})`]
    .filter(Boolean)
    .join(' ');
}

function getPhotoUrl({ photos: [photo] }, publicUrl) {
  return photo && (URL.canParse(photo) ? photo : `${publicUrl}/media/${photo}`);
}

/** Returns `render(escapedText)`, or nothing when there is no `text`. */
function renderText(text, render) {
  return text ? render(escapeHtml(text)) : '';
}

function buildSetPage(set, { publicUrl, now }) {
  const price = formatPriceLine(set, now);
  const facts = [formatFactsLine(set), CONDITION_LABELS[set.condition]].filter(Boolean).join(' · ');
  const photoUrl = getPhotoUrl(set, publicUrl);
  const linkLabel = set.externalUrl
    ? 'View the original listing'
    : `View on ${set.urlSiteName} (shared by a collector)`;
  const openGraph = {
    site_name: 'Scanline Scout',
    type: 'website',
    title: set.title,
    description: [price, facts, set.locality].filter(Boolean).join(' · '),
    url: `${publicUrl}/s/${set.id}`,
    image: photoUrl,
  };

  const head = [
    ...Object.entries(openGraph).map(([name, value]) =>
      renderText(value, (text) => `<meta property="og:${name}" content="${text}">`),
    ),
    '<meta name="twitter:card" content="summary_large_image">',
    `<style>${STYLES}</style>`,
  ];
  const body = [
    renderText(photoUrl, (url) => `<img src="${url}" alt="">`),
    renderText(price, (text) => `<p class="price">${text}</p>`),
    renderText(facts, (text) => `<p>${text}</p>`),
    renderText(set.locality, (text) => `<p>${text}</p>`),
    `<a class="button" href="scanlinescout://sets/${set.id}">Open in Scanline Scout</a>`,
    renderText(
      set.externalUrl ?? set.url,
      (url) => `<a href="${url}" rel="nofollow">${escapeHtml(linkLabel)}</a>`,
    ),
  ];
  return { title: set.title, head: head.join('\n'), body: body.join('\n') };
}

/** Serves the page behind a shared link, for chat previews and for browsers without the app. */
export function registerSharePageRoutes(app, { database, clock, settings }) {
  const options = {
    config: { access: 'public' },
    schema: { params: createIdParamsSchema('id') },
    helmet: HELMET_OPTIONS,
  };

  app.get('/s/:id', options, async (request, reply) => {
    const now = clock.now();
    try {
      // With no viewer, not even its owner's token opens a private or hidden set.
      const set = await readSet(database, request.params.id, { now });
      return sendWebPage(reply, buildSetPage(set, { publicUrl: settings.publicUrl, now }));
    } catch (error) {
      if (error.statusCode !== 404) {
        throw error;
      }
      return sendWebPage(reply.code(404), NOT_FOUND_PAGE);
    }
  });
}
