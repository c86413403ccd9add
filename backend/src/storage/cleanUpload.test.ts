import assert from 'node:assert/strict';
import { test } from 'node:test';

import { samplePdf } from '../demo/samplePdf';
import { cleanUpload } from './cleanUpload';

test('a PDF may start with blank lines or a byte order mark, but with nothing else', async () => {
  const after = (start) => cleanUpload('cv', Buffer.concat([Buffer.from(start), samplePdf()]));
  for (const start of ['\r\n', '\uFEFF']) assert.equal((await after(start)).contentType, 'application/pdf');
  await assert.rejects(after('<html>'), { code: 'wrong_file_type' });
});
