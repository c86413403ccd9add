import { Pressable, StyleSheet } from 'react-native';

import { colors, corner, TOUCH_TARGET } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; label: string; onPress: () => void; onDark?: boolean; disabled?: boolean };

export function IconButton({ icon, label, onPress, onDark, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.tile,
        {
          backgroundColor: onDark ? colors.darkTile : colors.field,
          opacity: disabled ? 0.5 : pressed ? 0.7 : 1,
        },
      ]}
    >
      <Icon name={icon} size={22} color={onDark ? colors.onDark : colors.ink} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: corner.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
