import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { toCityTime } from '@/domain/cityTime';
import { useFormat } from '@/hooks/useFormat';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/lib/i18n';

type Props = { query: { dataUpdatedAt: number; error: unknown; refetch: () => unknown } };

/** Says how old the data on screen is, while it cannot be refreshed. */
export function Freshness({ query: { dataUpdatedAt, error, refetch } }: Props) {
  const t = useT();
  const format = useFormat();
  const online = useOnline();
  if (!dataUpdatedAt || (online && !error)) return null;
  const { date, time } = toCityTime(dataUpdatedAt);
  return (
    <Notice tone="waiting" text={t('jobs.savedAt', { when: `${format.relativeDate(date)}, ${time}` })}>
      {online && <Button size="small" kind="outlined" label={t('common.retry')} onPress={refetch} />}
    </Notice>
  );
}
