import { cp } from 'node:fs/promises';
import { defineConfig } from 'vite';

const beside = (path: string) => new URL(path, import.meta.url);

export default defineConfig({
  base: '/console/',
  build: {
    outDir: '../dist/console',
    emptyOutDir: true,
    rolldownOptions: {
      checks: { moduleLevelDirective: false },
      // The web app loads the second by its name, to show a CV.
      input: { index: 'index.html', drawPages: 'src/cases/drawPages.ts' },
      preserveEntrySignatures: 'exports-only',
      output: {
        entryFileNames: ({ name }) => (name === 'drawPages' ? 'pdf/[name].js' : 'assets/[name]-[hash].js'),
      },
    },
  },
  plugins: [
    {
      // pdf.js fetches these by name, for scans in JPEG 2000 or JBIG2 and for fonts that a PDF leaves out.
      name: 'pdf-assets',
      async writeBundle() {
        for (const folder of ['wasm', 'standard_fonts']) {
          await cp(beside(`../node_modules/pdfjs-dist/${folder}`), beside(`../dist/console/pdf/${folder}`), {
            recursive: true,
          });
        }
      },
    },
  ],
});
