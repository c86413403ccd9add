import { asProblem } from '@/lib/http';

import { useT } from '@/lib/i18n';
import { useOnline } from '@/hooks/useOnline';

import { Button } from './Button';
import { EmptyView } from './EmptyView';

export function LoadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const t = useT();
  const online = useOnline();
  const problem = asProblem(error);
  return (
    <EmptyView emoji={online ? '🍂' : '📡'} title={online ? t.problem(problem) : t('common.notSavedOffline')}>
      {problem.code !== 'not_found' && <Button label={t('common.retry')} kind="outlined" onPress={onRetry} />}
    </EmptyView>
  );
}
