import BlobUtil from 'react-native-blob-util';

// Where Expo's modules leave their copies, on both platforms.
const FOLDERS = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

/** A passport photo must not stay in the app's cache. A folder that was never made is no fault. */
export async function erasePickedFiles() {
  await Promise.allSettled(
    FOLDERS.map((folder) => BlobUtil.fs.unlink(`${BlobUtil.fs.dirs.CacheDir}/${folder}`)),
  );
}
