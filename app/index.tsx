import { Redirect } from 'expo-router';

import { stageHome, useStage } from '@/hooks/useStage';

export default function Start() {
  return <Redirect href={stageHome[useStage()]} />;
}
