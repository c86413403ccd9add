import { PickerField, type WallFieldProps } from './PickerField';

export function TimeField({ value, onChange, ...field }: WallFieldProps) {
  return (
    <PickerField
      {...field}
      mode="time"
      shown={value}
      wallTime={new Date(`2000-01-01T${value || '09:00'}:00Z`).toISOString()}
      onPick={(wallTime) => onChange(wallTime.slice(11, 16))}
    />
  );
}
