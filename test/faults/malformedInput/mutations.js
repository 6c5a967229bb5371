// A request is `{params, query, headers, body}`. A mutation is `{part, path, text}`: it replaces the
// value at `path` in `request[part]` with the serialized `text`, or removes it if that is undefined.
import { listJsonReplacements, listUrlReplacements } from './malformedValues.js';

const PLACEHOLDER = 'mutation-placeholder';

const MALFORMED_BODIES = [
  '',
  '{"a":',
  '{"__proto__":{"role":"moderator"}}',
  JSON.stringify({ a: 'a'.repeat(70_000) }),
];
const MALFORMED_HEADERS = {
  authorization: ['', 'Bearer', 'Bearer \xff', `Bearer ${'a'.repeat(5000)}`, 'Basic YTpi'],
  'content-type': ['', ';', 'text/plain', 'multipart/form-data', 'multipart/form-data; boundary=b'],
  'content-encoding': ['gzip'],
  'accept-encoding': [';q=', '*;q=0'],
  'x-forwarded-for': ['', ',,', 'a'.repeat(5000)],
};

/** Returns `{path, value}` for `value` and everything nested in it. */
function listNodes(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value) : [];
  return [{ path, value }, ...children.flatMap(([key, child]) => listNodes(child, [...path, key]))];
}

function buildMutations(part, path, texts) {
  return texts.map((text) => ({ part, path, text }));
}

export function listBodyMutations(body) {
  return listNodes(body).flatMap(({ path, value }) =>
    buildMutations('body', path, [undefined, ...listJsonReplacements(value)]),
  );
}

export function listMutations({ params = {}, query = {}, body }) {
  return [
    ...Object.entries(params).flatMap(([name, value]) =>
      buildMutations('params', [name], listUrlReplacements(value)),
    ),
    ...Object.entries(query).flatMap(([name, value]) => {
      const repeatedParameter = `1&${name}=2`;
      return buildMutations(
        'query',
        [name],
        [undefined, repeatedParameter, ...listUrlReplacements(value)],
      );
    }),
    ...Object.entries(MALFORMED_HEADERS).flatMap(([name, texts]) =>
      buildMutations('headers', [name], texts),
    ),
    ...(body ? [...listBodyMutations(body), ...buildMutations('body', [], MALFORMED_BODIES)] : []),
  ];
}

function replaceAtPath(value, [key, ...remainingPath], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = structuredClone(value);
  copy[key] = replaceAtPath(value[key], remainingPath, replacement);
  return copy;
}

export function serializeBody(body, mutation) {
  if (mutation?.part !== 'body') {
    return body instanceof FormData ? body : JSON.stringify(body);
  }
  const { path, text } = mutation;
  if (text === undefined) {
    return JSON.stringify(replaceAtPath(body, path, undefined));
  }
  const template = JSON.stringify(replaceAtPath(body, path, PLACEHOLDER));
  return template.replace(`"${PLACEHOLDER}"`, () => text);
}

function encodeValues(values = {}) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, encodeURIComponent(value)]),
  );
}

/** Returns the `{path, headers, body}` to send for `request`, with `mutation` applied if given. */
export function serializeRequest(routeUrl, request, mutation) {
  const body = serializeBody(request.body, mutation);
  const parts = {
    params: encodeValues(request.params),
    query: encodeValues(request.query),
    headers: {
      ...request.headers,
      ...(typeof body === 'string' && { 'content-type': 'application/json' }),
    },
  };
  if (mutation && mutation.part !== 'body') {
    parts[mutation.part][mutation.path[0]] = mutation.text;
  }
  const pathname = routeUrl.replace(/:(\w+)/g, (_match, name) => parts.params[name]);
  const queryString = Object.entries(parts.query)
    .filter(([, text]) => text !== undefined)
    .map(([name, text]) => `${name}=${text}`)
    .join('&');
  return { path: `${pathname}?${queryString}`, headers: parts.headers, body };
}

export function formatMutation({ part, path, text }) {
  return `${[part, ...path].join('.')}=${text?.slice(0, 60)}`;
}
