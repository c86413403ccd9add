import axios, { AxiosError } from 'axios';

/**
 * Answers the app's calls in memory: any credentials sign in, and uploads are kept in `files`.
 * Import it before the app's code, since axios instances copy the adapter when they are made.
 */
export const server = {
  reset() {
    Object.assign(server, { token: 'fixed-token', refreshFails: null, calls: [], files: new Map() });
  },
};
server.reset();

function answer({ method, url, data, headers }) {
  const tokens = { accessToken: server.token, refreshToken: `refresh-${server.token}` };
  if (url === '/auth/login' || url === '/auth/register') {
    const { email } = JSON.parse(data);
    return [200, { ...tokens, user: { id: email, email, role: null } }];
  }
  if (url === '/auth/refresh') return server.refreshFails ?? [200, tokens];
  if (url === '/auth/logout' || url.endsWith('/health')) return [204];
  if (headers.Authorization !== `Bearer ${server.token}`) return [401, { code: 'unauthenticated' }];
  if (method === 'post' && url === '/files') {
    const key = `file-${server.files.size}`;
    server.files.set(key, data);
    return [201, { key, name: key, size: 1 }];
  }
  if (url.startsWith('/files/')) return [200, server.files.get(url.slice('/files/'.length))];
  return [200, {}];
}

axios.defaults.adapter = async (config) => {
  server.calls.push(config.url);
  const [status, data] = answer(config);
  if (status === 'timeout') throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
  const response = { status, data, config, headers: {} };
  if (status >= 400) throw new AxiosError('refused', undefined, config, {}, response);
  return response;
};
