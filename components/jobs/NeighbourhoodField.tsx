import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { colors, corner, space } from '@/constants/theme';
import { areaName } from '@/domain/areas';
import { useT } from '@/lib/i18n';

import { AreaList } from './AreaList';

type Props = { value: string | null; onChange: (code: string) => void; error?: string };

export function NeighbourhoodField({ value, onChange, error }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const label = t('jobs.areas.label');
  const shown = value ? areaName(value) : t('jobs.areas.choose');
  return (
    <View style={styles.field}>
      <Txt kind="label" color={colors.secondary}>
        {label}
      </Txt>
      <Pressable
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          styles.box,
          !!error && { borderColor: colors.error },
          pressed && { opacity: 0.85 },
        ]}
      >
        <Icon name="location-outline" size={18} color={colors.muted} />
        <Txt color={value ? colors.ink : colors.muted} style={styles.value}>
          {shown}
        </Txt>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </Pressable>
      <FieldError message={error} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <AreaList
          isChosen={(code) => code === value}
          onPick={(code) => {
            onChange(code);
            setOpen(false);
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: corner.control,
    borderWidth: 1.5,
    borderColor: colors.inputOutline,
    backgroundColor: colors.field,
  },
  value: { flex: 1 },
});
