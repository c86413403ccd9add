import { useEffect, useRef } from 'react';

import { colors } from '@/constants/theme';
import { useT } from '@/lib/i18n';

import type { PdfViewProps } from './PdfView';

/** The browser's own viewer, and a download for the phone browsers that have none. */
export function PdfView({ file, name }: PdfViewProps) {
  const t = useT();
  const frame = useRef<HTMLIFrameElement>(null);
  const link = useRef<HTMLAnchorElement>(null);
  useEffect(() => {
    // A blob shares our origin, so it must never be rendered as anything but a PDF.
    const url = URL.createObjectURL(new Blob([file], { type: 'application/pdf' }));
    frame.current?.setAttribute('src', url);
    link.current?.setAttribute('href', url);
    return () => URL.revokeObjectURL(url);
  }, [file]);
  return (
    <>
      <iframe ref={frame} title={name} style={{ flex: 1, border: 0 }} />
      <a
        ref={link}
        download={`${name}.pdf`}
        style={{
          padding: 13,
          textAlign: 'center',
          color: colors.brand,
          font: '600 15px system-ui, sans-serif',
        }}
      >
        {t('desk.detail.downloadCv')}
      </a>
    </>
  );
}
