import { getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';

GlobalWorkerOptions.workerSrc = new URL('pdfjs-dist/legacy/build/pdf.worker.min.mjs', import.meta.url).href;

const MAX_PAGES = 10;
const LONG_SIDE_PIXELS = 2400;

/** Pictures of a PDF's first pages. No script, link or form in it comes to life. */
export async function drawPages(file: Blob) {
  const assets = `${import.meta.env.BASE_URL}pdf/`;
  const loading = getDocument({
    data: await file.arrayBuffer(),
    isEvalSupported: false,
    useWasm: false,
    wasmUrl: `${assets}wasm/`,
    standardFontDataUrl: `${assets}standard_fonts/`,
  });
  try {
    const pdf = await loading.promise;
    const pictures: string[] = [];
    for (let number = 1; number <= Math.min(pdf.numPages, MAX_PAGES); number++) {
      const page = await pdf.getPage(number);
      const { width, height } = page.getViewport({ scale: 1 });
      const viewport = page.getViewport({ scale: LONG_SIDE_PIXELS / Math.max(width, height) });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      pictures.push(canvas.toDataURL('image/jpeg', 0.92));
    }
    return { pictures, pageCount: pdf.numPages };
  } finally {
    await loading.destroy();
  }
}
