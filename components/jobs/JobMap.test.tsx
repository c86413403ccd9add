import { render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { placeOf } from '@/domain/jobPlace';

import { JobMap } from './JobMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
}));

const location = { lat: 41.404, lon: 2.157 };

function showMap(business, hasAndroidMapKey = true) {
  Constants.expoConfig.extra = { hasAndroidMapKey };
  render(<JobMap place={placeOf({ neighbourhood: 'n01', business })} />);
}

test('pins the business when the job is in its neighbourhood', () => {
  showMap({ neighbourhood: 'n01', location });
  expect(screen.UNSAFE_getByType('Marker').props.coordinate).toEqual({ latitude: 41.404, longitude: 2.157 });
  expect(screen.queryByText(/Approximate/)).toBeNull();
});

test.each([
  ['has no point', { neighbourhood: 'n01', location: null }],
  ['is in another neighbourhood', { neighbourhood: 'n31', location }],
])('shows the advert’s neighbourhood as approximate when the business %s', (_case, business) => {
  showMap(business);
  expect(screen.UNSAFE_getByType('Circle').props.center).toEqual({ latitude: 41.379, longitude: 2.17044 });
  expect(screen.getByText('Approximate location: El Raval')).toBeTruthy();
});

test('needs a key on Android only', () => {
  showMap({ neighbourhood: 'n01', location }, false);
  expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(Platform.OS === 'android' ? 0 : 1);
});
