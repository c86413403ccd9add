import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { usePushPermission } from '@/hooks/chat/usePush';
import { useT } from '@/lib/i18n';
import { tray } from '@/lib/push/tray';

export function PushNotice() {
  const t = useT();
  const { data: permitted, refetch } = usePushPermission();
  if (permitted !== false) return null;
  return (
    <Notice tone="waiting" icon="notifications-off-outline" text={t('chat.pushDenied')}>
      {tray.canOfferPermission() && (
        <Button
          label={t('chat.pushAllow')}
          kind="outlined"
          size="small"
          onPress={() => tray.offerPermission().then(() => refetch())}
        />
      )}
    </Notice>
  );
}
