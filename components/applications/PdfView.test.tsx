import { render } from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn(async () => {}) },
}));
jest.mock('@/components/ui/Placeholders', () => ({ Placeholders: () => null }));

global.FileReader = class {
  readAsDataURL() {
    this.result = 'data:application/octet-stream;base64,JVBERg==';
    this.onload();
  }
};

test('the viewer gets the CV as a PDF, and its copy on disk is erased on closing', () => {
  const { unmount } = render(<PdfView file={{}} name="CV" />);
  const { source, trustAllCerts } = Pdf.mock.lastCall[0];
  expect([source.uri, trustAllCerts]).toEqual(['data:application/pdf;base64,JVBERg==', false]);
  BlobUtil.fs.unlink.mockClear();
  unmount();
  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith(`/cache/${source.cacheFileName}`);
});
