import { server } from '@/tests/stand-ins/acceptAnythingServer';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { registerAccount } from '@/services/account';

import { UploadField } from './UploadField';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const image = {
  width: 4032,
  height: 3024,
  saveAsync: jest.fn(async () => ({ uri: 'file:///converted.jpg' })),
};
const editor = { renderAsync: jest.fn(async () => image), resize: jest.fn(() => editor) };
const appended = jest.spyOn(FormData.prototype, 'append');
const onUploaded = jest.fn();
const patience = { timeout: 20_000 };
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, patience));
const uploaded = () => waitFor(() => expect(onUploaded).toHaveBeenCalledTimes(1), patience);
const erased = (...paths) =>
  waitFor(() => expect(BlobUtil.fs.unlink.mock.calls.flat()).toEqual(paths), patience);

function show(kind) {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <UploadField kind={kind} onUploaded={onUploaded} />
    </QueryClientProvider>,
  );
}

beforeAll(() => registerAccount({ email: 'student@example.com', password: 'anything' }));

beforeEach(() => {
  jest.clearAllMocks();
  server.reset();
  ImageManipulator.manipulate.mockReturnValue(editor);
});

test('a CV goes straight to the file picker and is sent as it is', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cv.pdf', name: 'cv.pdf', size: 900, mimeType: 'application/pdf' }],
  });
  show('cv');
  await press('Add: CV');
  await uploaded();
  expect(appended).toHaveBeenCalledWith('file', {
    uri: 'file:///cv.pdf',
    name: 'cv.pdf',
    type: 'application/pdf',
  });
  expect(server.files.size).toBe(1);
  await erased('/cv.pdf');
});

test('a HEIC photo from the library is shrunk, sent as a JPEG and then erased from the cache', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///my%20app/1.heic', fileName: 'IMG_1.HEIC' }],
  });
  show('idDoc');
  await press('Add: Photo ID');
  await press('Choose from photos');
  await uploaded();
  expect(editor.resize).toHaveBeenCalledWith({ width: 3000 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(appended).toHaveBeenCalledWith('file', {
    uri: 'file:///converted.jpg',
    name: 'IMG_1.jpg',
    type: 'image/jpeg',
  });
  await erased('/my app/1.heic', '/converted.jpg');
});

test('with the camera denied it points to Settings and offers a file', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///passport.jpg', name: 'passport.jpg', mimeType: 'image/jpeg' }],
  });
  show('idDoc');
  await press('Add: Photo ID');
  await press('Take a photo');
  await screen.findByText(/The camera is off/, {}, patience);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Choose a file');
  await uploaded();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///passport.jpg');
  expect(screen.queryByText(/The camera is off/)).toBeNull();
});

test('a photo that the phone cannot decode is not sent', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///broken.jpg' }] });
  editor.renderAsync.mockRejectedValueOnce(new Error('Could not decode'));
  show('idDoc');
  await press('Add: Photo ID');
  await press('Take a photo');
  await screen.findByText(/empty or damaged/, {}, patience);
  expect(server.calls).toEqual([]);
  await erased('/broken.jpg');
});

test('a file whose upload failed is kept for "Try again", and erased once it is sent', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///proof.pdf', name: 'proof.pdf', mimeType: 'application/pdf' }],
  });
  Object.assign(server, { token: 'another', refreshFails: [500, { code: 'internal' }] });
  show('studyProof');
  await press('Add: Proof of studies');
  await press('Choose a file');
  await screen.findByRole('button', { name: 'Try again' }, patience);
  await erased();
  server.reset();
  await press('Try again');
  await uploaded();
  await erased('/proof.pdf');
});
