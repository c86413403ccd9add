import { View, StyleSheet } from 'react-native';

import { colors, corner, space, wash } from '@/constants/theme';

import { Txt } from './Txt';

export function Badge({ label, hue = colors.brand }: { label: string; hue?: string }) {
  return (
    <View style={[styles.badge, { borderColor: wash(hue, 0.4) }]}>
      <Txt kind="tiny" color={hue}>
        {label}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: corner.chip,
    borderWidth: 1,
    backgroundColor: colors.card,
  },
});
