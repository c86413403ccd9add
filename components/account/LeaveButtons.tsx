import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { colors } from '@/constants/theme';
import { typedPassword } from '@/domain/accountRules';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { signOut } from '@/lib/session';
import { eraseAccount } from '@/services/account';

import { PasswordInput } from './PasswordInput';

/** Sign out and Delete account. `quiet` is for onboarding, where they must not compete with the form. */
export function LeaveButtons({ quiet }: { quiet?: boolean }) {
  const t = useT();
  const me = useMe();
  const form = useForm();
  const [asking, setAsking] = useState(false);
  const [password, setPassword] = useState('');
  const erase = useWrite(eraseAccount, { form });
  const look = quiet
    ? ({ kind: 'bare', size: 'small', hue: colors.muted } as const)
    : ({ kind: 'dangerOutlined' } as const);

  function confirm() {
    const values = form.check({ password: typedPassword }, { password });
    if (values) erase.run(values);
  }

  function close() {
    setAsking(false);
    setPassword('');
    form.setProblems([]);
  }

  return (
    <>
      <Button {...look} label={t('common.signOut')} icon="log-out-outline" onPress={signOut} />
      <Button
        {...look}
        label={t('account.deleteAccount')}
        icon="trash-outline"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        danger
        title={t('account.deleteAccount')}
        text={t(
          me?.student
            ? 'account.deleteStudent'
            : me?.business
              ? 'account.deleteBusiness'
              : 'account.deleteBare',
        )}
        confirmLabel={t('account.deleteForGood')}
        busy={erase.busy}
        disabled={erase.disabled}
        onConfirm={confirm}
        onClose={close}
      >
        <PasswordInput
          label={t('account.password')}
          field="password"
          form={form}
          value={password}
          onChange={setPassword}
        />
      </ConfirmSheet>
    </>
  );
}
