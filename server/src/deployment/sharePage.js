import escapeHtml from 'escape-html';

/** Renders the page behind a shared link, for a browser that did not hand the link to the app. */
export function renderSharePage(set) {
  const title = escapeHtml(set.title);
  const listingLink = set.externalUrl
    ? `<p><a href="${escapeHtml(set.externalUrl)}" rel="nofollow">View the original listing</a></p>`
    : '';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta property="og:site_name" content="Scanline Scout">
<meta property="og:title" content="${title}">
<title>${title} · Scanline Scout</title>
<style>
  body { font: 16px/1.5 system-ui, sans-serif; max-width: 30rem; margin: 15vh auto; padding: 0 24px; text-align: center; overflow-wrap: anywhere }
  h1 { font-size: 24px; line-height: 1.25 }
  .button { display: block; padding: 14px; border-radius: 12px; background: #2563eb; color: #fff; font-weight: 600; text-decoration: none }
</style>
<h1>${title}</h1>
<p>${escapeHtml(set.locality ?? '')}</p>
<p><a class="button" href="scanlinescout://sets/${set.id}">Open in Scanline Scout</a></p>
${listingLink}
</html>`;
}
