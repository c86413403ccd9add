import type { Me } from '@/domain/api/accounts';

import { useMe, useSession } from './useMe';

/** Where each stage of an account starts. */
export const stageHome = {
  signedOut: '/welcome',
  choosingRole: '/role',
  studentSetup: '/student-setup',
  businessSetup: '/business-setup',
  student: '/jobs',
  business: '/adverts',
} as const;

export type Stage = keyof typeof stageHome;

function stageOf({ user, student, business }: Me): Stage {
  if (user.role === 'student') return student ? 'student' : 'studentSetup';
  if (user.role === 'business') return business ? 'business' : 'businessSetup';
  return 'choosingRole';
}

export function useStage(): Stage {
  const { userId } = useSession();
  const me = useMe();
  return userId && me ? stageOf(me) : 'signedOut';
}
