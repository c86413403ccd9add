import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { AvailabilityGrid } from './AvailabilityGrid';
import { SLOT_HEIGHT } from './SlotCell';

jest.mock('expo-haptics');

const DAY_WIDTH = 40;
const over = (day, slot) => ({ x: (day + 0.5) * DAY_WIDTH, y: (slot + 0.5) * SLOT_HEIGHT });

function Editor() {
  const [week, setWeek] = useState([{ day: 6, start: '10:00', end: '12:00' }]);
  return <AvailabilityGrid value={week} onChange={setWeek} />;
}

async function openEditor() {
  render(<Editor />);
  await act(async () =>
    fireEvent(screen.getByTestId('paint-surface', { includeHiddenElements: true }), 'layout', {
      nativeEvent: { layout: { width: DAY_WIDTH * 7 } },
    }),
  );
}

// A view that renders again gets a new props object.
const cellProps = () =>
  screen.getAllByTestId(/^slot-/, { includeHiddenElements: true }).map((cell) => cell.props);

test('painting renders only the touched cells again, with a tick of haptics', async () => {
  await openEditor();
  const before = cellProps();
  expect(before).toHaveLength(238);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('hold-and-drag'), [over(1, 4), over(1, 4), over(1, 5), over(1, 6)]),
  );

  expect(screen.getByLabelText('Tuesday: 09:00–10:30')).toBeTruthy();
  const rendered = cellProps().filter((props, index) => props !== before[index]);
  expect(rendered.map(({ testID }) => testID)).toEqual(['slot-1-09:00', 'slot-1-09:30', 'slot-1-10:00']);
  expect(selectionAsync).toHaveBeenCalledTimes(3);
});

test('a tap on a free half hour erases it, and Undo brings it back', async () => {
  await openEditor();
  await act(async () => fireGestureHandler(getByGestureTestId('tap'), [over(6, 7), over(6, 7)]));
  expect(screen.getByLabelText('Sunday: 10:00–10:30, 11:00–12:00')).toBeTruthy();
  fireEvent.press(screen.getByLabelText('Undo'));
  expect(screen.getByLabelText('Sunday: 10:00–12:00')).toBeTruthy();
});

test('the read-only grid speaks its free hours, shifts and clashes', () => {
  render(
    <AvailabilityGrid
      value={[{ day: 1, start: '10:30', end: '14:00' }]}
      shifts={[{ day: 1, start: '09:00', end: '13:00' }]}
    />,
  );
  expect(
    screen.getByLabelText('Free: Tue 10:30–14:00. Shift: Tue 09:00–13:00. Clash: Tue 09:00–10:30'),
  ).toBeTruthy();
});
