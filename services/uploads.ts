import type { FileKind, UploadedFile } from '@/domain/api/accounts';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problem';
import { http, isWorthRetrying } from '@/lib/http';
import type { PickedFile } from '@/lib/pickedFile';

const RETRY_PAUSES_MS = [500, 1000, 2000];
const UPLOAD_TIMEOUT_MS = 120_000;

/** One try and three retries. A file that the server refuses is not sent again. */
export async function sendFile(kind: FileKind, file: PickedFile, onProgress: (percent: number) => void) {
  const maxBytes = file.isPdf ? limits.pdfBytes : limits.photoBytes;
  if (file.size && file.size > maxBytes) {
    throw new Problem('too_large', undefined, { variant: 'file', max: maxBytes / 2 ** 20 });
  }
  const body = new FormData();
  body.append('kind', kind);
  body.append('file', file.part as Blob);
  for (let attempt = 0; ; attempt++) {
    onProgress(0);
    try {
      const response = await http.post<UploadedFile>('/files', body, {
        // Android's networking refuses a form with no type. In a browser, axios drops it for one with a boundary.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(100, Math.round(progress * 100))),
      });
      return response.data;
    } catch (error) {
      if (attempt === RETRY_PAUSES_MS.length || !isWorthRetrying(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSES_MS[attempt]));
    }
  }
}

/** As a data address, since an image tag can't send the access token. */
export async function fetchPhoto(key: string) {
  const { data } = await http.get<Blob>(`/files/${key}`, { responseType: 'blob' });
  return new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
