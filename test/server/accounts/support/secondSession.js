import { createHttpClient } from '../../../support/httpClient.js';
import { postLogin } from './postLogin.js';

/** Signs `user` in again, as on another phone, and returns that session's HTTP client. */
export async function openSecondSession(server, { username, password }) {
  const { body } = await postLogin(server, username, password);
  return createHttpClient(server.url, body.token);
}
