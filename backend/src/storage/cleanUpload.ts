import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import type { FileKind } from '../../../domain/api/accounts';
import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';

// Nobody's ID should linger in an image cache.
sharp.cache(false);

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
/** Small print on a document must stay readable; a business's picture only fills a phone's width. */
const LONGEST_SIDE = { document: 3000, picture: 1200 };

const wrongType = (variant?: string) =>
  new Problem('wrong_file_type', 'file', variant ? { variant } : undefined);

export const fileTooLarge = (maxBytes: number) =>
  new Problem('too_large', 'file', { variant: 'file', max: maxBytes / 2 ** 20 });

function refuseDamaged(): never {
  throw wrongType('damaged');
}

/** Upright, and without metadata such as where it was taken. */
async function reencode(bytes: Buffer, side: number) {
  const image = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(refuseDamaged);
  if (width * height > limits.photoPixels) {
    throw new Problem('too_large', 'file', { variant: 'pixels', max: limits.photoPixels / 1e6 });
  }
  return image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer()
    .catch(refuseDamaged);
}

/** Judges an upload by its bytes alone, and returns what is to be stored. */
export async function cleanUpload(kind: FileKind, bytes: Buffer) {
  if (bytes.length === 0) refuseDamaged();
  // Some web portals put a blank line before a PDF's header, which readers accept.
  const isPdf = /^\s*%PDF-/.test(bytes.subarray(0, 1024).toString());
  const mime = isPdf
    ? 'application/pdf'
    : ((await fileTypeFromBuffer(bytes).catch(refuseDamaged))?.mime ?? '');
  if (mime === 'application/pdf' && (kind === 'cv' || kind === 'studyProof')) {
    if (bytes.length > limits.pdfBytes) throw fileTooLarge(limits.pdfBytes);
    return { bytes, contentType: mime, extension: 'pdf' };
  }
  if (kind === 'cv') throw wrongType('pdf');
  if (mime.startsWith('image/hei')) throw wrongType('heic');
  if (!PHOTO_TYPES.includes(mime)) throw wrongType(kind === 'studyProof' ? undefined : 'photo');
  const side = kind === 'photo' ? LONGEST_SIDE.picture : LONGEST_SIDE.document;
  return { bytes: await reencode(bytes, side), contentType: 'image/jpeg', extension: 'jpg' };
}
