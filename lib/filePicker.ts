import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FileKind } from '@/domain/api/accounts';
import { Problem } from '@/domain/problem';

import { acceptedTypes, type FileSource, PDF_TYPE, type PickedFile, type PickOutcome } from './pickedFile';
import { eraseCopy } from './pickerCache';

/** Enough to read a passport's small print, and far below the upload limit. */
const LONGEST_SIDE = 3000;

export const sourcesFor = (kind: FileKind): FileSource[] =>
  kind === 'cv' ? ['files'] : ['camera', 'photos', 'files'];

/** An iPhone hands over HEIC, whatever the file is called, and the server can't decode it. */
async function asJpeg(uri: string, originalName: string): Promise<PickedFile> {
  try {
    const editor = ImageManipulator.manipulate(uri);
    let image = await editor.renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const side = image.width > image.height ? 'width' : 'height';
      image = await editor.resize({ [side]: LONGEST_SIDE }).renderAsync();
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    const name = `${originalName.replace(/\.\w+$/, '')}.jpg`;
    return {
      name,
      isPdf: false,
      part: { uri: saved.uri, name, type: 'image/jpeg' },
      erase: () => eraseCopy(saved.uri),
    };
  } catch {
    throw new Problem('wrong_file_type', undefined, { variant: 'damaged' });
  } finally {
    await eraseCopy(uri);
  }
}

async function pickDocument(kind: FileKind): Promise<PickOutcome> {
  const asset = (await getDocumentAsync({ type: acceptedTypes[kind] })).assets?.[0];
  if (!asset) return 'cancelled';
  const { uri, name, size, mimeType } = asset;
  if (kind !== 'cv' && mimeType !== PDF_TYPE) return asJpeg(uri, name);
  return { name, size, isPdf: true, part: { uri, name, type: PDF_TYPE }, erase: () => eraseCopy(uri) };
}

export async function pickFile(kind: FileKind, source: FileSource): Promise<PickOutcome> {
  if (source === 'files') return pickDocument(kind);
  // The system's photo picker needs no permission: it hands over the one photo that the user chose.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted)
    return 'cameraDenied';
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
  return asset ? asJpeg(asset.uri, asset.fileName ?? 'photo') : 'cancelled';
}
