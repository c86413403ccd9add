import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { type Cell, slotStart } from '@/domain/slots';

/** The smallest target that WCAG 2.2 allows. */
export const SLOT_HEIGHT = 24;

export const SlotCell = memo(function SlotCell({ day, slot, free }: Cell & { free: boolean }) {
  return (
    <View
      testID={`slot-${day}-${slotStart(slot)}`}
      style={[styles.cell, slot % 2 === 1 && styles.endOfHour, free && styles.free]}
    />
  );
});

const styles = StyleSheet.create({
  cell: {
    height: SLOT_HEIGHT,
    backgroundColor: colors.field,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.card,
  },
  endOfHour: { borderBottomWidth: 2 },
  free: { backgroundColor: colors.brand },
});
