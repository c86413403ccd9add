import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before unsaved changes are left behind, and leaves by itself once they are saved. */
export function LeaveGuard({ changed, saved }: { changed: boolean; saved: boolean }) {
  const t = useT();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  const unsaved = changed && !saved;
  usePreventRemove(unsaved, ({ data }) => setExit(data.action));
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);
  if (!exit) return null;
  const stay = () => {
    // The browser's own Back button has already changed the address.
    if (Platform.OS === 'web' && exit.type === 'RESET') history.forward();
    setExit(undefined);
  };
  return (
    <ConfirmSheet
      open
      danger
      title={t('common.leave.title')}
      text={t('common.leave.text')}
      confirmLabel={t('common.leave.discard')}
      onConfirm={() => navigation.dispatch(exit)}
      onClose={stay}
    />
  );
}
