import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FileKind } from '@/domain/api/accounts';
import { Problem } from '@/domain/problem';

import { acceptedTypes, type FileSource, PDF_TYPE, type PickedFile, type PickOutcome } from './pickedFile';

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
    return { name, isPdf: false, part: { uri: saved.uri, name, type: 'image/jpeg' } };
  } catch {
    throw new Problem('wrong_file_type', undefined, { variant: 'damaged' });
  }
}

async function pickDocument(kind: FileKind): Promise<PickOutcome> {
  const asset = (await getDocumentAsync({ type: acceptedTypes[kind] })).assets?.[0];
  if (!asset) return 'cancelled';
  const { uri, name, size, mimeType } = asset;
  if (kind !== 'cv' && mimeType !== PDF_TYPE) return asJpeg(uri, name);
  return { name, size, isPdf: true, part: { uri, name, type: PDF_TYPE } };
}

export async function pickFile(kind: FileKind, source: FileSource): Promise<PickOutcome> {
  if (source === 'files') return pickDocument(kind);
  const [ask, launch] =
    source === 'camera'
      ? [ImagePicker.requestCameraPermissionsAsync, ImagePicker.launchCameraAsync]
      : [ImagePicker.requestMediaLibraryPermissionsAsync, ImagePicker.launchImageLibraryAsync];
  if (!(await ask()).granted) return 'denied';
  const asset = (await launch({ mediaTypes: 'images' })).assets?.[0];
  return asset ? asJpeg(asset.uri, asset.fileName ?? 'photo') : 'cancelled';
}
