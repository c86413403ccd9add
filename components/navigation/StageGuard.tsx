import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { type Stage, stageHome, useStage } from '@/hooks/useStage';

export function StageGuard({ allow, children }: { allow: Stage[]; children: ReactNode }) {
  const stage = useStage();
  return allow.includes(stage) ? children : <Redirect href={stageHome[stage]} />;
}
