/** The web build calls its own origin unless told otherwise. */
export const API_URL =
  (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/+$/, '') ||
  globalThis.location?.origin ||
  'http://localhost:3000';
