import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';

/**
 * Returns `get(path, query)` and `post`, `put`, `patch` and `delete(path, body)`. Each resolves to
 * `{status, headers, body}`. A body is sent as JSON unless it is FormData.
 */
export function createHttpClient(baseUrl, token) {
  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJsonBody = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJsonBody ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    get: (path, query) =>
      sendRequest('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

/** Signs up a new user. Returns an HTTP client with `id`, `token` and the user's credentials. */
export async function signUpUser(
  baseUrl,
  { username = `user_${randomBytes(5).toString('hex')}` } = {},
) {
  const credentials = {
    username,
    email: `${username}@example.com`,
    password: randomBytes(12).toString('hex'),
  };
  const { body } = await createHttpClient(baseUrl).post('/auth/signup', credentials);
  assert.ok(body.token, `POST /auth/signup failed: ${JSON.stringify(body)}`);
  return {
    ...createHttpClient(baseUrl, body.token),
    ...credentials,
    id: body.user.id,
    token: body.token,
  };
}
