import { useLayoutEffect, useRef } from 'react';

import { colors } from '@/constants/theme';

import { fieldLook, type MessageFieldProps } from './messageFieldProps';

export function MessageField({ label, value, onChange, onSubmit }: MessageFieldProps) {
  const field = useRef<HTMLTextAreaElement>(null);

  // A textarea does not grow with its text as a phone's input does.
  useLayoutEffect(() => {
    if (!field.current) return;
    field.current.style.height = '0';
    field.current.style.height = `${field.current.scrollHeight}px`;
  }, [value]);

  return (
    <textarea
      ref={field}
      dir="auto"
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      onKeyDown={(event) => {
        if (event.key !== 'Enter' || event.shiftKey || event.nativeEvent.isComposing) return;
        event.preventDefault();
        onSubmit();
      }}
      style={{
        ...fieldLook,
        boxSizing: 'border-box',
        padding: '14px 16px',
        border: 0,
        resize: 'none',
        lineHeight: '20px',
        fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
        outlineColor: colors.brand,
      }}
    />
  );
}
