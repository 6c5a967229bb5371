export function extractResetCode(mailText) {
  return /Your code is (\d+)/.exec(mailText)[1];
}

/** Returns the last code that the test server has mailed to `email`. */
export function readMailedCode(server, email) {
  return extractResetCode(server.outbox.mail.findLast(({ to }) => to === email).text);
}

/** Requests a reset for `email` and returns the code from the test server's outbox. */
export async function requestResetCode(server, email) {
  await server.guest.post('/auth/reset', { email });
  return readMailedCode(server, email);
}
