import { useEffect, useState } from 'react';
import BlobUtil from 'react-native-blob-util';
import Pdf from 'react-native-pdf';

import { Notice } from '@/components/ui/Notice';
import { Placeholders } from '@/components/ui/Placeholders';
import { useT } from '@/lib/i18n';

export type PdfViewProps = { file: Blob; name: string };

// The viewer reads from a copy on disk. With one name there is never more than one to erase.
const cacheFileName = 'viewed-cv.pdf';
const eraseCopy = () =>
  void BlobUtil.fs.unlink(`${BlobUtil.fs.dirs.CacheDir}/${cacheFileName}`).catch(() => undefined);

// The app may have been killed with a CV open.
eraseCopy();

export function PdfView({ file }: PdfViewProps) {
  const t = useT();
  const [uri, setUri] = useState<string>();
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const reader = new FileReader();
    reader.onload = () => setUri(String(reader.result).replace(/^data:[^,]*/, 'data:application/pdf;base64'));
    reader.onerror = () => setFailed(true);
    reader.readAsDataURL(file);
    return eraseCopy;
  }, [file]);
  if (failed) return <Notice tone="problem" text={t('desk.detail.cvFailed')} />;
  if (!uri) return <Placeholders />;
  return (
    <Pdf
      source={{ uri, cacheFileName }}
      trustAllCerts={false}
      onError={() => setFailed(true)}
      style={{ flex: 1 }}
    />
  );
}
