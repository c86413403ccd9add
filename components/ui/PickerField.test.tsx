import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateField } from './DateField';
import { TimeField } from './TimeField';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('./Icon', () => ({ Icon: () => null }));

function openPicker(label) {
  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}: `) }));
  return (Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];
}

test('a time is picked as wall time, and dismissing the picker changes nothing', () => {
  const onChange = jest.fn();
  render(<TimeField label="End" value="24:00" onChange={onChange} />);
  const picker = openPicker('End');
  expect([picker.timeZoneName, picker.value.getUTCHours()]).toEqual(['UTC', 0]);
  act(() => picker.onChange({ type: 'set' }, new Date('2000-01-01T17:45:00Z')));
  act(() => picker.onChange({ type: 'dismissed' }, picker.value));
  expect(onChange).toHaveBeenLastCalledWith('17:45');
});

test('a date is picked as its calendar day', () => {
  const onChange = jest.fn();
  render(<DateField label="Date" value="2031-03-29" onChange={onChange} />);
  expect(screen.getByText('29/03/2031')).toBeTruthy();
  const picker = openPicker('Date');
  act(() => picker.onChange({ type: 'set' }, new Date('2031-03-30T12:00:00Z')));
  expect(onChange).toHaveBeenLastCalledWith('2031-03-30');
});
