import { geocodeAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { Platform } from 'react-native';

import { locateAddress } from './locateAddress';

jest.mock('expo-location', () => ({ geocodeAsync: jest.fn(), requestForegroundPermissionsAsync: jest.fn() }));

beforeEach(() => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  geocodeAsync.mockResolvedValue([{ latitude: 41.4, longitude: 2.15 }]);
});

test('looks the address up in Barcelona', async () => {
  expect(await locateAddress('Verdi 1')).toEqual({ lat: 41.4, lon: 2.15 });
  expect(geocodeAsync).toHaveBeenCalledWith('Verdi 1, Barcelona, Spain');
});

test('only Android needs the location permission', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect((await locateAddress('Verdi 1')) === null).toBe(Platform.OS === 'android');
});

test('a geocoder that fails or finds nothing does not stop the save', async () => {
  geocodeAsync.mockRejectedValueOnce(new Error('No service')).mockResolvedValueOnce([]);
  expect([await locateAddress('Verdi 1'), await locateAddress('Nowhere')]).toEqual([null, null]);
});
