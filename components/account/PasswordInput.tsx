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
};

export function PasswordInput({ label, field, form, value, isNew, onChange, onSubmit }: Props) {
  const t = useT();
  return (
    <Input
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
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
