import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';

/** Starts a TLS server on loopback that records requests and answers with `gateway.response`. */
export async function startLocalGateway() {
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: 'localhost' }],
    { algorithm: 'sha256' },
  );
  const gateway = { certificate: cert, requests: [], response: { status: 200 } };
  const server = createSecureServer({ cert, key, allowHTTP1: true }, async (request, response) => {
    gateway.requests.push({
      path: request.url,
      headers: request.headers,
      body: await buffer(request),
    });
    response.writeHead(gateway.response.status).end(JSON.stringify(gateway.response.body));
  });
  await once(server.listen(0, 'localhost'), 'listening');
  return Object.assign(gateway, { port: server.address().port, close: () => server.close() });
}
