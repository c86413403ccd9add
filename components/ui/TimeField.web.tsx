import { useState } from 'react';

import { Problem } from '@/domain/problem';
import { readTypedClock } from '@/domain/typedClock';
import { useT } from '@/lib/i18n';

import { Input } from './Input';
import type { WallFieldProps } from './PickerField';

/** Typed, because the browser's own time input follows the system's 12-hour clock. */
export function TimeField({ label, value, onChange, error }: WallFieldProps) {
  const t = useT();
  const [unfinished, setUnfinished] = useState<{ text: string; over: string; refused?: boolean }>();
  const typed = unfinished?.over === value ? unfinished : undefined;
  const accept = (clock: string) => {
    setUnfinished(undefined);
    onChange(clock);
  };
  const finish = () => {
    if (!typed) return;
    const clock = readTypedClock(typed.text);
    if (clock) return accept(clock);
    setUnfinished({ text: typed.text, over: '', refused: true });
    onChange('');
  };
  return (
    <Input
      label={label}
      icon="time-outline"
      placeholder="--:--"
      inputMode="decimal"
      autoComplete="off"
      value={typed?.text ?? value}
      error={typed?.refused ? t.problem(new Problem('bad_time')) : error}
      onChangeText={(text) =>
        text === '' || readTypedClock(text) === text ? accept(text) : setUnfinished({ text, over: value })
      }
      onBlur={finish}
    />
  );
}
