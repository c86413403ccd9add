import { StyleSheet, TextInput } from 'react-native';

import { colors, space } from '@/constants/theme';

import type { MessageFieldProps } from './messageFieldProps';
import { fieldLook } from './messageFieldProps';

export function MessageField({ label, value, onChange }: MessageFieldProps) {
  return (
    <TextInput
      multiline
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.chat.time}
      value={value}
      onChangeText={onChange}
      style={[fieldLook, styles.padding]}
    />
  );
}

const styles = StyleSheet.create({ padding: { paddingHorizontal: space.lg, paddingVertical: 14 } });
