import sharp from 'sharp';

export { samplePdf } from '../../src/demo/samplePdf';

export const sampleImage = (width = 320, height = 200) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } });

export const sampleJpeg = () => sampleImage().jpeg().toBuffer();
