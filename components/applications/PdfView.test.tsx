import { act, render, screen, waitFor } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn(async () => {}), writeFile: jest.fn() },
}));
jest.mock('@/components/ui/Placeholders', () => ({ Placeholders: () => null }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));

global.FileReader = class {
  readAsDataURL() {
    this.result = 'data:application/octet-stream;base64,JVBERg==';
    this.onload();
  }
};

test('the viewer opens the CV once it is on disk, and the copy is erased on closing', async () => {
  let finishWriting;
  BlobUtil.fs.writeFile.mockReturnValue(new Promise((resolve) => (finishWriting = resolve)));
  const { unmount } = render(<PdfView file={{}} name="CV" />);
  await act(async () => {});
  const [path, ...content] = BlobUtil.fs.writeFile.mock.lastCall;
  expect(content).toEqual(['JVBERg==', 'base64']);
  expect(Pdf).not.toHaveBeenCalled();
  await act(async () => finishWriting());
  expect(Pdf.mock.lastCall[0].source).toEqual({ uri: `file://${path}` });
  BlobUtil.fs.unlink.mockClear();
  unmount();
  await waitFor(() => expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(path));
});

test('a full disk gives a message', async () => {
  BlobUtil.fs.writeFile.mockRejectedValue(new Error('ENOSPC'));
  render(<PdfView file={{}} name="CV" />);
  await act(async () => {});
  expect(screen.getByText('The CV could not be opened.')).toBeTruthy();
});
