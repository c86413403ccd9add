import assert from 'node:assert/strict';

import { checkAgainstOpenApi } from './openApi';

/** Calls answer `{status, headers, body}` and never throw on a status. A body that is not JSON is a Buffer. */
export function apiClient(url, accessToken = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const isRaw = body === undefined || body instanceof FormData || body instanceof URLSearchParams;
    const reply = await fetch(url + path, {
      method,
      redirect: 'manual',
      body: isRaw ? body : JSON.stringify(body),
      headers: {
        ...(!isRaw && { 'content-type': 'application/json' }),
        ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
        ...headers,
      },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    const response = {
      status: reply.status,
      headers: Object.fromEntries(reply.headers),
      body: isJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
    };
    checkAgainstOpenApi(method, path, response);
    return response;
  }

  const client = {
    url,
    accessToken,
    send,
    get: (path) => send('GET', path),
    post: (path, body = undefined) => send('POST', path, body),
    put: (path, body = undefined) => send('PUT', path, body),
    patch: (path, body = undefined) => send('PATCH', path, body),
    delete: (path, body = undefined) => send('DELETE', path, body),
    upload(kind, bytes, name = 'upload', type = 'application/octet-stream') {
      const form = new FormData();
      form.set('kind', kind);
      form.set('file', new Blob([bytes], { type }), name);
      return send('POST', '/files', form);
    },
  };
  return client;
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  assert.ok(status < 300, `Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export async function refused(call, status, code, field = undefined) {
  const response = await call;
  assert.deepEqual([response.status, response.body.code], [status, code]);
  if (field) assert.equal(response.body.field, field);
  return response.body;
}
