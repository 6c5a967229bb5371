import escapeHtml from 'escape-html';

const STYLES = `
  :root { --text: #1f2937; --page: #fff; --field: #f3f4f6; --accent: #2563eb; --error: #b91c1c }
  @media (prefers-color-scheme: dark) {
    :root { --text: #f1f5f9; --page: #121212; --field: #334155; --accent: #75b2fb; --error: #fca5a5 }
  }
  * { box-sizing: border-box }
  body { max-width: 38rem; margin: 0 auto; padding: 24px 20px 48px; font: 16px/1.5 system-ui, sans-serif; color: var(--text); background: var(--page); overflow-wrap: anywhere }
  header { font: 700 16px ui-monospace, monospace; color: var(--accent) }
  h1 { font-size: 26px; line-height: 1.25 }
  h2 { margin: 28px 0 8px; font-size: 18px }
  a { color: var(--accent) }
  ul { padding-left: 20px }
  li { margin: 6px 0 }
  label { display: block; margin: 14px 0; font-weight: 600 }
  input, button { width: 100%; min-height: 48px; padding: 0 14px; border: 0; border-radius: 12px; font: inherit }
  input { margin-top: 4px; border: 1px solid #8b95a5; font-weight: 400; color: inherit; background: var(--field) }
  button { font-weight: 600; color: #fff; background: #2563eb; cursor: pointer }
  button.danger { background: #dc2626 }
  .choice { display: flex; align-items: center; gap: 10px; font-weight: 400 }
  .choice input { flex: none; width: 22px; margin: 0 }
  [role=alert] { padding: 12px 14px; border: 1px solid; border-radius: 12px; font-weight: 600; color: var(--error) }`;

/** Sends a text or form page. `title` is plain text, and the caller escapes `head` and `body`. */
export function sendWebPage(reply, { title, head = '', body }) {
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(title)} · Scanline Scout</title>
<style>${STYLES}</style>
${head}
<header>Scanline Scout</header>
<main>
<h1>${escapeHtml(title)}</h1>
${body}
</main>
</html>`);
}
