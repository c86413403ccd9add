import type { FileKind } from '@/domain/api/accounts';

export type FileSource = 'camera' | 'photos' | 'files';

export type PickedFile = {
  name: string;
  /** Unknown for a photo that was just re-encoded. */
  size?: number;
  isPdf: boolean;
  /** What `FormData` takes on this platform. */
  part: Blob | { uri: string; name: string; type: string };
  /** Removes the copy that a phone's picker made. */
  erase?: () => Promise<void>;
};

export type PickOutcome = PickedFile | 'cancelled' | 'cameraDenied';

export const PDF_TYPE = 'application/pdf';

export const acceptedTypes: Record<FileKind, string[]> = {
  cv: [PDF_TYPE],
  studyProof: [PDF_TYPE, 'image/*'],
  idDoc: ['image/*'],
  photo: ['image/*'],
};
