import { AuthRequest } from 'expo-auth-session';
import { Platform } from 'react-native';

import { Problem } from '@/domain/problem';

import { API_URL } from './apiUrl';
import { currentT } from './i18n';

/** Opens the server's own page to sign in or create an account, with PKCE. Null when the user closes it. */
export async function askBrowserForCode(prompt: 'login' | 'create') {
  const request = new AuthRequest({
    clientId: 'app',
    redirectUri: Platform.OS === 'web' ? `${location.origin}/app/auth` : 'studentparttimejob://auth',
    extraParams: { prompt, ui_locales: currentT().language },
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: `${API_URL}/auth/authorize` },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error') throw new Problem('link_expired');
  return result.type === 'success' ? { code: result.params.code, codeVerifier: request.codeVerifier } : null;
}
