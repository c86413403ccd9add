import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';

/** Asks before unsaved changes are left behind, and leaves by itself once they are saved. */
export function LeaveGuard({ changed, saved }: { changed: boolean; saved: boolean }) {
  const t = useT();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(changed && !saved, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);
  if (!exit) return null;
  return (
    <ConfirmSheet
      open
      danger
      title={t('desk.editor.leaveTitle')}
      text={t('desk.editor.leaveText')}
      confirmLabel={t('desk.editor.discard')}
      onConfirm={() => navigation.dispatch(exit)}
      onClose={() => setExit(undefined)}
    />
  );
}
