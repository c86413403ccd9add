import BlobUtil from 'react-native-blob-util';

// Where Expo's modules leave their copies, on both platforms.
const FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** What has already gone, or was never made, is no fault. */
const remove = (path: string) => BlobUtil.fs.unlink(path).catch(() => undefined);

/** A passport photo must not stay in the app's cache. Only a `file:` address is a copy of ours. */
export async function eraseCopy(uri: string) {
  if (uri.startsWith('file://')) await remove(decodeURIComponent(uri.slice('file://'.length)));
}

/** For the copies of an upload that was abandoned or cut short. */
export async function erasePickedFiles() {
  await Promise.all(FOLDERS.map((folder) => remove(`${BlobUtil.fs.dirs.CacheDir}/${folder}`)));
}
