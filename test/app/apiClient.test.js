import assert from 'node:assert/strict';
import { after, before, beforeEach, mock, test } from 'node:test';
import Fastify from 'fastify';
import {
  apiClient,
  configureApiClient,
  setUnauthorizedHandler,
} from '../../app/service/apiClient.js';

const UNAUTHORIZED_BODY = { error: 'unauthorized', message: 'Sign in to continue.' };

const server = Fastify({ forceCloseConnections: true });
let token;

before(async () => {
  server.get('/query', async (request) => request.query);
  server.get('/reset', (request) => {
    request.socket.destroy();
  });
  server.get('/gateway', (_request, reply) =>
    reply.code(502).type('text/html').send('<h1>Bad Gateway</h1>'),
  );
  server.post('/auth/login', (_request, reply) => reply.code(401).send(UNAUTHORIZED_BODY));
  server.post('/private', (request, reply) =>
    request.headers.authorization === 'Bearer valid'
      ? reply.send(request.body)
      : reply.code(401).send(UNAUTHORIZED_BODY),
  );
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  configureApiClient({ baseUrl, getToken: () => token });
});

beforeEach(() => {
  token = 'expired';
  setUnauthorizedHandler(null);
});

after(() => server.close());

test('lists are sent comma-separated and empty parameters are omitted', async () => {
  const params = { brands: ['B&O', 'Sony'], types: [], query: '', page: null, priceMin: 0 };

  const { data } = await apiClient.get('/query', { params });

  assert.deepEqual(data, { brands: 'B&O,Sony', priceMin: '0' });
});

test('a dropped connection rejects with status 0', async () => {
  await assert.rejects(apiClient.get('/reset'), { name: 'ApiError', status: 0 });
});

test('an HTML error page rejects with a message that is fit to show', async () => {
  await assert.rejects(apiClient.get('/gateway'), {
    status: 502,
    message: 'Something went wrong. Please try again.',
  });
});

test('a 401 is retried with the new token and the same body after sign-in', async () => {
  setUnauthorizedHandler(async () => {
    token = 'valid';
    return true;
  });

  const { data } = await apiClient.post('/private', { body: 'Hello' });

  assert.deepEqual(data, { body: 'Hello' });
});

test('a 401 is retried at most once', async () => {
  const handler = mock.fn(async () => true);
  setUnauthorizedHandler(handler);

  await assert.rejects(apiClient.post('/private', {}), { status: 401 });

  assert.equal(handler.mock.callCount(), 1);
});

test('a refused login does not call the unauthorized handler', async () => {
  const handler = mock.fn();
  setUnauthorizedHandler(handler);

  await assert.rejects(apiClient.post('/auth/login', {}), { message: UNAUTHORIZED_BODY.message });

  assert.equal(handler.mock.callCount(), 0);
});
