import type { Role } from '@/domain/statuses';
import { useLiveUpdates } from '@/hooks/chat/useLiveUpdates';
import { usePushRegistration } from '@/hooks/chat/usePush';
import { useSession } from '@/hooks/useMe';
import { useStage } from '@/hooks/useStage';

function Connection({ userId, role }: { userId: string; role: Role }) {
  useLiveUpdates(userId, role);
  usePushRegistration();
  return null;
}

/** Starts after onboarding: before it there is no news, and a permission prompt would interrupt. */
export function LiveUpdates() {
  const { userId } = useSession();
  const stage = useStage();
  return userId && (stage === 'student' || stage === 'business') ? (
    <Connection userId={userId} role={stage} />
  ) : null;
}
