import { useState } from 'react';

import { PasswordInput } from '@/components/account/PasswordInput';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { passwordChangeRules } from '@/domain/accountRules';
import { useForm } from '@/hooks/useForm';
import { useWrite } from '@/hooks/useWrite';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';
import { showDone } from '@/lib/toast';
import { changePassword } from '@/services/account';

export default function PasswordRoute() {
  const t = useT();
  const form = useForm();
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const change = useWrite(changePassword, {
    form,
    onDone: () => {
      showDone(t('account.passwordChanged'));
      goBack();
    },
  });

  function save() {
    const values = form.check(passwordChangeRules, { password, newPassword });
    if (values && !change.busy && !change.disabled) change.run(values);
  }

  return (
    <Screen header={<TopBar title={t('account.changePassword')} />}>
      <PasswordInput
        label={t('account.currentPassword')}
        field="password"
        form={form}
        value={password}
        onChange={setPassword}
      />
      <PasswordInput
        label={t('account.newPassword')}
        field="newPassword"
        isNew
        form={form}
        value={newPassword}
        onChange={setNewPassword}
        onSubmit={save}
      />
      <Button
        label={t('common.save')}
        size="large"
        busy={change.busy}
        disabled={change.disabled}
        onPress={save}
      />
    </Screen>
  );
}
