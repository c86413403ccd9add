import { Stack } from 'expo-router';

import { stackOptions } from '@/components/navigation/stackOptions';
import { StageGuard } from '@/components/navigation/StageGuard';
import { useStage } from '@/hooks/useStage';

export default function SetupLayout() {
  const stage = useStage();
  return (
    <StageGuard allow={['choosingRole', 'studentSetup', 'businessSetup']}>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={stage === 'choosingRole'}>
          <Stack.Screen name="role" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'studentSetup'}>
          <Stack.Screen name="student-setup" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'businessSetup'}>
          <Stack.Screen name="business-setup" />
        </Stack.Protected>
      </Stack>
    </StageGuard>
  );
}
