import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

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
import { type Login, registerAccount, signInThroughBrowser, signInWithPassword } from '@/services/account';

import { DeleteSuspended } from './DeleteSuspended';
import { LegalLinks } from './LegalLinks';
import { Masthead } from './Masthead';
import { PasswordInput } from './PasswordInput';

const modes = {
  signIn: { rules: signInRules, send: signInWithPassword, prompt: 'login', other: 'register' },
  register: { rules: signUpRules, send: registerAccount, prompt: 'create', other: 'signIn' },
} as const;

export function LoginForm({ startWith }: { startWith: keyof typeof modes }) {
  const t = useT();
  const form = useForm();
  const contact = useServiceFacts().data?.operatorContact;
  const passwordInput = useRef<TextInput>(null);
  // Switching in place keeps what was typed.
  const [mode, setMode] = useState(startWith);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [tried, setTried] = useState<Login>();
  const { rules, send, prompt, other } = modes[mode];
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
    if (!values || login.busy || login.disabled) return;
    setTried(values);
    login.run(values);
  }

  return (
    <Screen key={mode} header={<TopBar />}>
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
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordInput
        ref={passwordInput}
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
      {tried && form.problems[0]?.code === 'suspended' && <DeleteSuspended login={tried} />}
      <Button
        label={t('account.inBrowser')}
        icon="globe-outline"
        kind="outlined"
        busy={browser.busy}
        disabled={browser.disabled}
        onPress={() => browser.run(prompt)}
      />
      <Button
        label={t(other === 'register' ? 'account.toRegister' : 'account.toSignIn')}
        kind="bare"
        onPress={() => {
          setMode(other);
          form.setProblems([]);
        }}
      />
      {mode === 'signIn' && (
        <Notice text={t('account.forgot') + (contact ? ` ${t('account.contact', { contact })}` : '')} />
      )}
      <LegalLinks />
    </Screen>
  );
}
