import { useEffect, useState } from 'react';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { Notice } from '@/components/ui/Notice';
import { Placeholders } from '@/components/ui/Placeholders';
import { useT } from '@/lib/i18n';

export type PdfViewProps = { file: Blob; name: string };

// The viewer reads from a copy on disk. With one name there is never more than one to erase.
const COPY = `${BlobUtil.fs.dirs.CacheDir}/viewed-cv.pdf`;
const eraseCopy = () => BlobUtil.fs.unlink(COPY).catch(() => undefined);

// The app may have been killed with a CV open.
void eraseCopy();

/** Given a data URI, the viewer deletes and writes its own copy at once, and the delete can come second. */
async function writeCopy(file: Blob) {
  const reader = new FileReader();
  await new Promise((resolve, reject) => {
    reader.onload = resolve;
    reader.onerror = reject;
    reader.readAsDataURL(file);
  });
  await BlobUtil.fs.writeFile(COPY, String(reader.result).replace(/^[^,]*,/, ''), 'base64');
}

export function PdfView({ file }: PdfViewProps) {
  const t = useT();
  const [state, setState] = useState<'written' | 'failed'>();
  useEffect(() => {
    const writing = writeCopy(file).then(
      () => setState('written'),
      () => setState('failed'),
    );
    return () => void writing.then(eraseCopy);
  }, [file]);
  if (!state) return <Placeholders />;
  if (state === 'failed') return <Notice tone="problem" text={t('desk.detail.cvFailed')} />;
  return <Pdf source={{ uri: `file://${COPY}` }} onError={() => setState('failed')} style={{ flex: 1 }} />;
}
