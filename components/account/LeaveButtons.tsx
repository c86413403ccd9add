import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { colors, space } from '@/constants/theme';
import { typedPassword } from '@/domain/accountRules';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { signOut } from '@/lib/session';
import { showDone } from '@/lib/toast';
import { eraseAccount } from '@/services/account';

import { PasswordInput } from './PasswordInput';

/** Sign out and Delete account. `quiet` is for onboarding, where they must not compete with the form. */
export function LeaveButtons({ quiet }: { quiet?: boolean }) {
  const t = useT();
  const me = useMe();
  const form = useForm();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const [password, setPassword] = useState('');
  const erase = useWrite(eraseAccount, { form, onDone: () => showDone(t('account.deleted')) });
  const look = quiet
    ? ({ kind: 'bare', size: 'small', hue: colors.muted } as const)
    : ({ kind: 'dangerOutlined' } as const);

  function confirm() {
    const values = form.check({ password: typedPassword }, { password });
    if (values && !erase.busy && !erase.disabled) erase.run(values);
  }

  function close() {
    setAsking(undefined);
    setPassword('');
    form.setProblems([]);
  }

  return (
    <View style={quiet ? styles.row : styles.stack}>
      <Button
        {...look}
        label={t('common.signOut')}
        icon="log-out-outline"
        onPress={() => setAsking('signOut')}
      />
      <Button
        {...look}
        label={t('account.deleteAccount')}
        icon="trash-outline"
        onPress={() => setAsking('delete')}
      />
      <ConfirmSheet
        open={asking === 'signOut'}
        title={t('account.signOutTitle')}
        text={t('account.signOutWarning')}
        confirmLabel={t('common.signOut')}
        onConfirm={signOut}
        onClose={close}
      />
      <ConfirmSheet
        open={asking === 'delete'}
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
          onSubmit={confirm}
        />
      </ConfirmSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
