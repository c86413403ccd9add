import * as Notifications from 'expo-notifications';

import { pushGateway } from './gateway';
import { tray } from './tray';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const device = jest.mocked(Notifications);
const notification = { id: 'n1', kind: 'message' };
const banner = { id: 'n1', title: 'New message', body: 'Test Café', path: '/chat/t1' };
const permission = (status, canAskAgain) => ({ status, canAskAgain, granted: status === 'granted' });

beforeEach(() => jest.resetAllMocks());

test('registering asks once and gives a steady token', async () => {
  device.getPermissionsAsync.mockResolvedValueOnce(permission('denied', true));
  device.requestPermissionsAsync.mockResolvedValue(permission('granted', true));
  const token = await pushGateway.register();
  expect(token).toMatch(/^local:/);

  device.getPermissionsAsync.mockResolvedValue(permission('granted', true));
  expect(await pushGateway.register()).toBe(token);
  expect(device.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a notification is raised on the channel that registering created', async () => {
  device.getPermissionsAsync.mockResolvedValue(permission('granted', true));
  await pushGateway.register();
  await pushGateway.deliver(notification, banner);
  expect(device.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'New message', body: 'Test Café', data: { path: '/chat/t1' } },
    trigger: { channelId: device.setNotificationChannelAsync.mock.calls[0][0] },
  });
});

test('with permission denied there is no token or banner, but the app still hears', async () => {
  device.getPermissionsAsync.mockResolvedValue(permission('denied', false));
  const heard = jest.fn();
  const stop = pushGateway.onReceive(heard);
  expect(await pushGateway.register()).toBeNull();
  await pushGateway.deliver(notification, banner);
  stop();
  await pushGateway.deliver(notification, banner);
  expect(heard.mock.calls).toEqual([[notification]]);
  expect(device.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap opens its screen, also the tap that launched the app', () => {
  const tap = (path) => ({ notification: { request: { content: { data: { path } } } } });
  device.getLastNotificationResponse.mockReturnValue(tap('/chat/t1'));
  const open = jest.fn();
  tray.onTap(open);
  device.addNotificationResponseReceivedListener.mock.calls[0][0](tap('/application/a1'));
  expect(open.mock.calls).toEqual([['/chat/t1'], ['/application/a1']]);
});
