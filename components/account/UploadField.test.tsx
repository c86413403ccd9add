import { server } from '@/tests/stand-ins/acceptAnythingServer';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { registerAccount } from '@/services/account';

import { UploadField } from './UploadField';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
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
});

test('a HEIC photo from the library is shrunk and sent as a JPEG', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///1.heic', fileName: 'IMG_1.HEIC' }],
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
});

test.each([
  ['Take a photo', 'requestCameraPermissionsAsync', /The camera is off/],
  ['Choose from photos', 'requestMediaLibraryPermissionsAsync', /Photo access is off/],
])(
  '"%s" with permission denied points to Settings and offers a file',
  async (source, request, explanation) => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    ImagePicker[request].mockResolvedValue({ granted: false });
    getDocumentAsync.mockResolvedValue({
      assets: [{ uri: 'file:///passport.jpg', name: 'passport.jpg', mimeType: 'image/jpeg' }],
    });
    show('idDoc');
    await press('Add: Photo ID');
    await press(source);
    await screen.findByText(explanation, {}, patience);
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();
    await press('Choose a file');
    await uploaded();
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///passport.jpg');
    expect(screen.queryByText(explanation)).toBeNull();
  },
);

test('a photo that the phone cannot decode is not sent', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///broken.jpg' }] });
  editor.renderAsync.mockRejectedValueOnce(new Error('Could not decode'));
  show('idDoc');
  await press('Add: Photo ID');
  await press('Take a photo');
  await screen.findByText(/empty or damaged/, {}, patience);
  expect(server.calls).toEqual([]);
});
