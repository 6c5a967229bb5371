import { fetch } from 'undici';
import { MarketplaceError } from './marketplaceError.js';

const USER_AGENT = 'ScanlineScout/1.0';

async function readBodyText(response, maxBodyBytes) {
  const chunks = [];
  let byteCount = 0;
  // The chunks are already decompressed, so the limit also bounds a compressed body.
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBodyBytes) {
      throw new MarketplaceError(`response body exceeds maxBodyBytes=${maxBodyBytes}`, {
        code: 'body_too_large',
      });
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Sends one HTTP request and follows no redirect. `timeoutMs` covers the headers and the body. */
export async function sendRequest(
  { url, method, headers, body },
  { signal, timeoutMs, maxBodyBytes },
) {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      method,
      headers: { 'user-agent': USER_AGENT, ...headers },
      body,
      redirect: 'manual',
      signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    });
    const text = await readBodyText(response, maxBodyBytes);
    return { statusCode: response.status, headers: response.headers, text };
  } catch (error) {
    signal?.throwIfAborted();
    if (error instanceof MarketplaceError) {
      throw error;
    }
    if (timeoutSignal.aborted) {
      throw new MarketplaceError(`no complete response within timeoutMs=${timeoutMs}`, {
        code: 'timeout',
      });
    }
    // Only the code is kept: the message and the cause can contain the URL or a header value.
    throw new MarketplaceError(`network error ${error.cause?.code ?? error.name}`, {
      code: 'network_error',
    });
  }
}
