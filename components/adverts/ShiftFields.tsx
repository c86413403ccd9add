import { StyleSheet, View } from 'react-native';

import { ChipRow } from '@/components/jobs/ChipRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TimeField } from '@/components/ui/TimeField';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import { EMPTY_SHIFT_ROW } from '@/domain/advertForm';
import { limits } from '@/domain/limits';
import type { ShiftRow } from '@/domain/shiftRows';
import { WEEK_DAYS } from '@/domain/week';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

import type { AdvertFieldProps } from './AdvertFields';

export function ShiftFields({ values: { shifts }, form, onChange }: AdvertFieldProps) {
  const t = useT();
  const format = useFormat();
  const errorAt = (path: string) => {
    const problem = form.problems.find(({ field }) => field === path);
    return problem && t.problem(problem);
  };
  return (
    <>
      <View>
        <Txt kind="heading" role="heading" aria-level={2}>
          {t('desk.editor.shifts')}
        </Txt>
        <Txt kind="small" color={colors.muted}>
          {t('desk.editor.shiftHint')}
        </Txt>
      </View>
      {shifts.map((row, index) => {
        const number = index + 1;
        const path = `shifts[${index}]`;
        const edit = (changes: Partial<ShiftRow>) =>
          onChange({ shifts: shifts.map((other, at) => (at === index ? { ...row, ...changes } : other)) });
        return (
          <Card key={index} testID="shift-row">
            {shifts.length > 1 && (
              <View style={styles.heading}>
                <Txt kind="strong">{t('desk.editor.shiftNumber', { number })}</Txt>
                <IconButton
                  icon="trash-outline"
                  label={t('desk.editor.removeShift', { number })}
                  onPress={() => onChange({ shifts: shifts.filter((_, at) => at !== index) })}
                />
              </View>
            )}
            <ChipRow>
              {WEEK_DAYS.map((day) => (
                <Chip
                  key={day}
                  label={format.dayShort(day)}
                  spokenLabel={format.day(day)}
                  chosen={row.days.includes(day)}
                  onPress={() =>
                    edit({ days: WEEK_DAYS.filter((other) => row.days.includes(other) !== (other === day)) })
                  }
                />
              ))}
            </ChipRow>
            <FieldError message={errorAt(`${path}.days`) && t('desk.editor.noDays')} />
            <View style={styles.times}>
              {(['start', 'end'] as const).map((edge) => (
                <View key={edge} style={styles.time}>
                  <TimeField
                    label={t(`desk.editor.${edge}`)}
                    value={row[edge]}
                    error={errorAt(`${path}.${edge}`)}
                    onChange={(clock) => edit({ [edge]: clock })}
                  />
                </View>
              ))}
            </View>
            <FieldError message={errorAt(path)} />
          </Card>
        );
      })}
      <FieldError message={errorAt('shifts')} />
      {shifts.length < limits.shifts && (
        <Button
          label={t('desk.editor.addShift')}
          icon="add"
          kind="outlined"
          size="small"
          onPress={() => onChange({ shifts: [...shifts, EMPTY_SHIFT_ROW] })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  times: { flexDirection: 'row', gap: space.md },
  time: { flex: 1 },
});
