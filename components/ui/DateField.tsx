import { useState } from 'react';

import { toCityTime } from '@/domain/cityTime';

import { PickerField, type WallFieldProps } from './PickerField';

export function DateField({ value, onChange, ...field }: WallFieldProps) {
  const [today] = useState(() => toCityTime(Date.now()).date);
  return (
    <PickerField
      {...field}
      mode="date"
      shown={value.split('-').reverse().join('/')}
      wallTime={`${value || today}T12:00:00Z`}
      onPick={(wallTime) => onChange(wallTime.slice(0, 10))}
    />
  );
}
