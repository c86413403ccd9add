import { useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow, sharedWidth } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { Placeholders } from '@/components/ui/Placeholders';
import { colors, space } from '@/constants/theme';
import { API_URL } from '@/lib/apiUrl';
import { useT } from '@/lib/i18n';

import type { PdfViewProps } from './PdfView';

type Drawing = { pictures: string[]; pageCount: number };

/** The console's build holds pdf.js, which is fetched only when a CV is opened. */
async function drawPages(file: Blob): Promise<Drawing> {
  const drawer = await import(/* webpackIgnore: true */ `${API_URL}/console/pdf/drawPages.js`);
  return drawer.drawPages(file);
}

function download(file: Blob, name: string) {
  // A blob shares our origin, so it must never be opened as anything but a PDF.
  const href = URL.createObjectURL(new Blob([file], { type: 'application/pdf' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.pdf` }).click();
  // Safari asks first, and reads the blob only after the answer.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** Pictures of the pages, since phone browsers draw no PDF in a frame. */
export function PdfView({ file, name }: PdfViewProps) {
  const t = useT();
  const [drawing, setDrawing] = useState<Drawing | 'failed'>();
  const [zoomed, setZoomed] = useState(false);
  useEffect(() => {
    drawPages(file).then(setDrawing, () => setDrawing('failed'));
  }, [file]);
  const pages = drawing === 'failed' ? undefined : drawing;
  return (
    <>
      <ScrollView tabIndex={0} style={{ overflow: 'scroll' }} contentContainerStyle={{ gap: space.md }}>
        {!drawing && <Placeholders />}
        {drawing === 'failed' && <Notice tone="problem" text={t('desk.detail.cvFailed')} />}
        {pages?.pictures.map((picture, index) => (
          <img
            key={index}
            src={picture}
            alt={t('desk.detail.cvPage', { number: index + 1, total: pages.pageCount })}
            style={{
              boxSizing: 'border-box',
              width: zoomed ? '220%' : '100%',
              border: `1px solid ${colors.faint}`,
            }}
          />
        ))}
        {pages && pages.pageCount > pages.pictures.length && <Notice text={t('desk.detail.cvLonger')} />}
      </ScrollView>
      <ButtonRow>
        <Button
          label={t(zoomed ? 'desk.detail.zoomOut' : 'desk.detail.zoomIn')}
          kind="outlined"
          disabled={!pages}
          style={sharedWidth}
          onPress={() => setZoomed(!zoomed)}
        />
        <Button
          label={t('desk.detail.downloadCv')}
          kind="outlined"
          style={sharedWidth}
          onPress={() => download(file, name)}
        />
      </ButtonRow>
    </>
  );
}
