import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { flushSync } from 'react-dom';

import { send } from '../api';
import { Failure } from '../ui/Failure';

const ZOOMS = [100, 150, 200, 300, 400];

const asDataUrl = (file: Blob) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

async function openDocument(key: string) {
  const file = await (await send('GET', `/files/${key}`)).blob();
  if (file.type !== 'application/pdf') return { pictures: [await asDataUrl(file)], pageCount: 1 };
  const { drawPages } = await import('./drawPages');
  return drawPages(file).catch(() => ({ pictures: [], pageCount: 0 }));
}

/** Fetches only while on screen and keeps nothing, since the server logs every read of a document. */
function Pages({ label, fileKey }: { label: string; fileKey: string }) {
  const [step, setStep] = useState(0);
  const { data, error, refetch } = useQuery({
    queryKey: ['document', fileKey],
    queryFn: () => openDocument(fileKey),
    staleTime: Infinity,
  });
  const frame = useRef<HTMLDivElement>(null);

  /** Keeps the middle of the frame on the same spot of the document. */
  function zoomTo(next: number) {
    const pages = frame.current;
    if (!pages) return;
    const across = (pages.scrollLeft + pages.clientWidth / 2) / pages.scrollWidth;
    const down = (pages.scrollTop + pages.clientHeight / 2) / pages.scrollHeight;
    flushSync(() => setStep(next));
    pages.scrollTo(
      across * pages.scrollWidth - pages.clientWidth / 2,
      down * pages.scrollHeight - pages.clientHeight / 2,
    );
  }

  if (error) return <Failure error={error} retry={refetch} />;
  if (!data) return <p className="quiet">Loading…</p>;
  if (data.pageCount === 0) {
    return <p className="failure">This PDF is damaged or needs a password. Reject it and ask for another.</p>;
  }
  return (
    <>
      <div className="zoom">
        <button aria-label="Zoom out" disabled={step === 0} onClick={() => zoomTo(step - 1)}>
          −
        </button>
        {ZOOMS[step]}%
        <button aria-label="Zoom in" disabled={step === ZOOMS.length - 1} onClick={() => zoomTo(step + 1)}>
          +
        </button>
      </div>
      <div ref={frame} className="pages" tabIndex={0} role="group" aria-label={`Pages of ${label}`}>
        {data.pictures.map((picture, index) => (
          <img
            key={index}
            src={picture}
            alt={`${label}, page ${index + 1}`}
            style={{ width: `${ZOOMS[step]}%` }}
          />
        ))}
      </div>
      {data.pageCount > data.pictures.length && (
        <small>
          The first {data.pictures.length} of {data.pageCount} pages.
        </small>
      )}
    </>
  );
}

export function DocumentViewer({ label, fileKey }: { label: string; fileKey: string | null }) {
  return (
    <figure className="card document" aria-label={label}>
      <h3>{label}</h3>
      {fileKey ? (
        <Pages label={label} fileKey={fileKey} />
      ) : (
        <p className="quiet">Erased after the decision.</p>
      )}
    </figure>
  );
}
