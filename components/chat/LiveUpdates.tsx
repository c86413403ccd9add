import { useLiveUpdates } from '@/hooks/chat/useLiveUpdates';
import { usePushRegistration } from '@/hooks/chat/usePush';
import { useMe, useSession } from '@/hooks/useMe';

/** Mounted after onboarding: before it there is no news, and a permission prompt would interrupt. */
export function LiveUpdates() {
  useLiveUpdates(useSession().userId ?? '', useMe()?.business ? 'business' : 'student');
  usePushRegistration();
  return null;
}
