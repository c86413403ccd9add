import { Stack } from 'expo-router';

import { LiveUpdates } from '@/components/chat/LiveUpdates';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useMeQuery, useSession } from '@/hooks/useMe';
import { useStage } from '@/hooks/useStage';
import { useT } from '@/lib/i18n';
import { signOut } from '@/lib/session';

import { stackOptions } from './stackOptions';
import { StageGuard } from './StageGuard';

// Groups guard themselves. Any other route needs a finished account.
const OPEN_ROUTES = /^(\(|\+|index$|auth$|privacy$|terms$)/;

export function RootStack() {
  const t = useT();
  const { userId } = useSession();
  const me = useMeQuery();
  const stage = useStage();

  if (userId && (!me.data || me.data.user.role === 'reviewer')) {
    return (
      <Screen>
        <QueryView query={me}>
          {() => <EmptyView emoji="🖥️" title={t('common.reviewersUseConsole')} />}
        </QueryView>
        {(me.error || me.data) && <Button label={t('common.signOut')} kind="bare" onPress={signOut} />}
      </Screen>
    );
  }
  return (
    <>
      {(stage === 'student' || stage === 'business') && <LiveUpdates />}
      <Stack
        screenOptions={({ route }) => ({
          ...stackOptions,
          ...(route.name.startsWith('(') && { animation: 'fade' }),
        })}
        screenLayout={({ route, children }) =>
          OPEN_ROUTES.test(route.name) ? (
            children
          ) : (
            <StageGuard allow={['student', 'business']}>{children}</StageGuard>
          )
        }
      />
    </>
  );
}
