import { getDocumentAsync } from 'expo-document-picker';

import type { FileKind } from '@/domain/api/accounts';

import { acceptedTypes, type FileSource, PDF_TYPE, type PickOutcome } from './pickedFile';

/** A phone browser's own chooser already offers the camera and the photo library. */
export const sourcesFor = (): FileSource[] => ['files'];

export async function pickFile(kind: FileKind): Promise<PickOutcome> {
  const file = (await getDocumentAsync({ type: acceptedTypes[kind], base64: false })).assets?.[0]?.file;
  if (!file) return 'cancelled';
  return { name: file.name, size: file.size, isPdf: kind === 'cv' || file.type === PDF_TYPE, part: file };
}
