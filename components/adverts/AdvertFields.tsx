import { View } from 'react-native';

import { ChipRow } from '@/components/jobs/ChipRow';
import { NeighbourhoodField } from '@/components/jobs/NeighbourhoodField';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { type AdvertForm, isBelowReference } from '@/domain/advertForm';
import { JOB_TYPES } from '@/domain/jobTypes';
import type { Form } from '@/hooks/useForm';
import { useFormat } from '@/hooks/useFormat';
import { useServiceFacts } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

export type AdvertFieldProps = {
  values: AdvertForm;
  form: Form;
  onChange: (changes: Partial<AdvertForm>) => void;
};

export function AdvertFields({ values, form, onChange }: AdvertFieldProps) {
  const t = useT();
  const format = useFormat();
  const reference = useServiceFacts().data?.referencePayPerHour;
  const typed = (name: 'title' | 'description' | 'payPerHour') => ({
    value: values[name],
    error: form.error(name),
    onChangeText: (text: string) => onChange({ [name]: text }),
  });
  return (
    <>
      <Input label={t('desk.editor.title')} {...typed('title')} />
      <View role="radiogroup" aria-label={t('desk.editor.type')} style={{ gap: space.sm }}>
        <Txt kind="label" color={colors.secondary}>
          {t('desk.editor.type')}
        </Txt>
        <ChipRow>
          {JOB_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`common.jobType.${type}`)}
              chosen={values.type === type}
              onPress={() => onChange({ type })}
            />
          ))}
        </ChipRow>
        <FieldError message={form.error('type')} />
      </View>
      <Input
        label={t('desk.editor.description')}
        multiline
        style={{ minHeight: 180 }}
        {...typed('description')}
      />
      <Input label={t('desk.editor.pay')} icon="cash-outline" inputMode="decimal" {...typed('payPerHour')} />
      {reference !== undefined && isBelowReference(values.payPerHour, reference) && (
        <Notice
          tone="waiting"
          icon="warning-outline"
          text={t('desk.editor.lowPay', { pay: format.pay(reference) })}
        />
      )}
      <NeighbourhoodField
        value={values.neighbourhood}
        error={form.error('neighbourhood')}
        onChange={(neighbourhood) => onChange({ neighbourhood })}
      />
    </>
  );
}
