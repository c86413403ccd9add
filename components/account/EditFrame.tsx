import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useUploading } from '@/hooks/useUpload';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';

type Props = {
  title: string;
  rejectReason: string | null;
  /** Set while the edits would send the profile back to the reviewers. */
  recheckWarning?: string;
  edited: boolean;
  saved: boolean;
  write: { busy: boolean; disabled: boolean };
  onSave: () => void;
  children: ReactNode;
};

export function EditFrame({
  title,
  rejectReason,
  recheckWarning,
  edited,
  saved,
  write,
  onSave,
  children,
}: Props) {
  const t = useT();
  const navigation = useNavigation();
  const uploading = useUploading();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(edited && !saved, ({ data }) => setLeaving(data.action));

  // In an effect, so that the question above is already off.
  useEffect(() => {
    if (!saved) return;
    showDone(t('account.saved'));
    goBack();
  }, [saved, t]);

  return (
    <Screen header={<TopBar title={title} />}>
      {rejectReason ? (
        <Notice tone="problem" text={t('account.rejectedBecause', { reason: rejectReason })} />
      ) : null}
      {children}
      {recheckWarning ? <Notice tone="waiting" text={recheckWarning} /> : null}
      <Button
        label={t(rejectReason ? 'account.resubmit' : 'account.save')}
        size="large"
        busy={write.busy}
        disabled={write.disabled || uploading}
        onPress={onSave}
      />
      <ConfirmSheet
        open={!!leaving}
        danger
        title={t('account.discardTitle')}
        confirmLabel={t('account.discard')}
        onConfirm={() => leaving && navigation.dispatch(leaving)}
        onClose={() => setLeaving(undefined)}
      />
    </Screen>
  );
}
