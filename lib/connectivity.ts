import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { AppState } from 'react-native';

import { API_URL } from './apiUrl';

const PROBE_EVERY_MS = 3000;
let probe: ReturnType<typeof setTimeout> | undefined;

export function markReachable() {
  clearTimeout(probe);
  probe = undefined;
  onlineManager.setOnline(true);
}

const probeServer = () =>
  axios.get(`${API_URL}/health`, { timeout: 5000 }).then(markReachable, markUnreachable);

/** "Offline" means that our server is out of reach, whatever the cause. It ends when the server answers. */
export function markUnreachable() {
  onlineManager.setOnline(false);
  probe ??= setTimeout(() => {
    probe = undefined;
    void probeServer();
  }, PROBE_EVERY_MS);
}

export function watchConnectivity() {
  // NetInfo's own reachability check would call Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) markUnreachable();
      else if (!onlineManager.isOnline()) void probeServer();
    }),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
  // Chromium gives NetInfo no event for this.
  globalThis.addEventListener?.('offline', markUnreachable);
}
