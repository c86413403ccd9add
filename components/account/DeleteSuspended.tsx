import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';
import { eraseSuspendedAccount, type Login } from '@/services/account';

/** Offered at sign-in, since a suspended user can't reach Profile. */
export function DeleteSuspended({ login }: { login: Login }) {
  const t = useT();
  const [asking, setAsking] = useState(false);
  const erase = useWrite(eraseSuspendedAccount, {
    onDone: () => {
      setAsking(false);
      showDone(t('account.deleted'));
      goBack();
    },
  });
  return (
    <>
      <Button
        label={t('account.deleteAccount')}
        icon="trash-outline"
        kind="dangerOutlined"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        danger
        title={t('account.deleteAccount')}
        text={t('account.deleteSuspended', { email: login.email })}
        confirmLabel={t('account.deleteForGood')}
        busy={erase.busy}
        disabled={erase.disabled}
        onConfirm={() => erase.run(login)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
