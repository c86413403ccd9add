import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/theme';
import { REPORT_REASONS, type ReportReason } from '@/domain/hiringRules';
import type { Form } from '@/hooks/useForm';
import { useT } from '@/lib/i18n';

type TypedReport = { reason: ReportReason | null; note: string };

export const EMPTY_REPORT: TypedReport = { reason: null, note: '' };

type Props = { value: TypedReport; onChange: (value: TypedReport) => void; form: Form; withChat: boolean };

export function ReportFields({ value, onChange, form, withChat }: Props) {
  const t = useT();
  return (
    <>
      <Txt kind="heading">{t('desk.safety.why')}</Txt>
      <View role="radiogroup" aria-label={t('desk.safety.why')} style={{ gap: space.sm }}>
        {REPORT_REASONS.map((reason) => (
          <Chip
            key={reason}
            row
            role="radio"
            label={t(`desk.safety.reasons.${reason}`)}
            chosen={value.reason === reason}
            onPress={() => {
              onChange({ ...value, reason });
              form.clear('reason');
            }}
          />
        ))}
      </View>
      <FieldError message={form.error('reason') && t('desk.safety.noReason')} />
      <Input
        label={t('desk.safety.note')}
        multiline
        value={value.note}
        error={form.error('note')}
        hint={t('desk.safety.private')}
        onChangeText={(note) => {
          onChange({ ...value, note });
          form.clear('note');
        }}
      />
      {withChat && <Notice text={t('desk.safety.withChat')} />}
    </>
  );
}
