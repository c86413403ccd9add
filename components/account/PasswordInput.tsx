import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Input } from '@/components/ui/Input';
import { limits } from '@/domain/limits';
import type { Form } from '@/hooks/useForm';
import { useT } from '@/lib/i18n';

type Props = {
  label: string;
  field: string;
  form: Form;
  value: string;
  isNew?: boolean;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
};

export function PasswordInput({ label, field, form, value, isNew, onChange, onSubmit, ref }: Props) {
  const t = useT();
  const [visible, setVisible] = useState(false);
  return (
    <Input
      ref={ref}
      label={label}
      icon="lock-closed-outline"
      value={value}
      onChangeText={(text) => {
        onChange(text);
        form.clear(field);
      }}
      onSubmitEditing={onSubmit}
      error={form.error(field)}
      hint={isNew ? t('account.passwordHint', { min: limits.passwordMin }) : undefined}
      secureTextEntry={!visible}
      action={
        <IconButton
          icon={visible ? 'eye-off-outline' : 'eye-outline'}
          label={t(visible ? 'account.hideTyping' : 'account.showTyping')}
          onPress={() => setVisible(!visible)}
        />
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
