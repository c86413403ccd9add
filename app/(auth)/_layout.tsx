import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';
import { StageGuard } from '@/components/navigation/StageGuard';

export default function SignedOutLayout() {
  return (
    <StageGuard allow={['signedOut']}>
      <Stack screenOptions={stackOptions} />
    </StageGuard>
  );
}
