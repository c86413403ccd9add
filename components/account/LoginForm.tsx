import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { signInRules, signUpRules } from '@/domain/accountRules';
import { Problem } from '@/domain/problem';
import { useForm } from '@/hooks/useForm';
import { useServiceFacts } from '@/hooks/useMe';
import { useWrite } from '@/hooks/useWrite';
import { useT } from '@/lib/i18n';
import { registerAccount, signInThroughBrowser, signInWithPassword } from '@/services/account';

import { LegalLinks } from './LegalLinks';
import { Masthead } from './Masthead';
import { PasswordInput } from './PasswordInput';

const modes = {
  signIn: {
    rules: signInRules,
    send: signInWithPassword,
    other: '/register',
    otherLabel: 'account.toRegister',
  },
  register: { rules: signUpRules, send: registerAccount, other: '/sign-in', otherLabel: 'account.toSignIn' },
} as const;

export function LoginForm({ mode }: { mode: keyof typeof modes }) {
  const t = useT();
  const form = useForm();
  const contact = useServiceFacts().data?.operatorContact;
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const { rules, send, other, otherLabel } = modes[mode];
  const browser = useWrite(signInThroughBrowser);
  const login = useWrite(send, {
    form,
    onProblem: ({ code }) => {
      if (code !== 'bad_credentials' && code !== 'suspended') return false;
      form.setProblems([new Problem(code, 'account')]);
      return true;
    },
  });

  function submit() {
    const values = form.check(rules, { email, password });
    if (values && !login.busy && !login.disabled) login.run(values);
  }

  return (
    <Screen header={<TopBar />}>
      <Masthead
        icon="shield-checkmark-outline"
        title={t(`account.${mode}`)}
        text={t(`account.${mode}Text`)}
      />
      <Input
        label={t('account.email')}
        icon="mail-outline"
        value={email}
        onChangeText={(text) => {
          setEmail(text);
          form.clear('email');
        }}
        error={form.error('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PasswordInput
        label={t('account.password')}
        field="password"
        isNew={mode === 'register'}
        form={form}
        value={password}
        onChange={setPassword}
        onSubmit={submit}
      />
      <FieldError message={form.error('account')} />
      <Button
        label={t(`account.${mode}`)}
        size="large"
        busy={login.busy}
        disabled={login.disabled}
        onPress={submit}
      />
      <Button
        label={t('account.inBrowser')}
        icon="globe-outline"
        kind="outlined"
        busy={browser.busy}
        disabled={browser.disabled}
        onPress={browser.run}
      />
      <Button label={t(otherLabel)} kind="bare" onPress={() => router.replace(other)} />
      {mode === 'signIn' && (
        <Notice text={t('account.forgot') + (contact ? ` ${t('account.contact', { contact })}` : '')} />
      )}
      <LegalLinks />
    </Screen>
  );
}
