import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { goBack } from '@/lib/goBack';

// On the web this page loads in the sign-in window, and hands the code to the window that opened it.
const handedOver = maybeCompleteAuthSession().type === 'success';

function leave() {
  if (!handedOver) goBack();
}

/** Where the browser sign-in returns. Android also opens the link as a screen, which closes itself. */
export default function SignInReturn() {
  useFocusEffect(leave);
  return null;
}
