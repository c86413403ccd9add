import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { root } from './run.mjs';

function filesUnder(input) {
  const full = path.join(root, input);
  if (!fs.statSync(full).isDirectory()) return [input];
  return fs
    .readdirSync(full)
    .sort()
    .flatMap((name) => filesUnder(path.join(input, name)));
}

/** Runs `make` unless the `output` folder was made from these very inputs. */
export async function whenStale(output, inputs, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder).filter((name) => !name.includes('.test.'))) {
    hash.update(file).update(fs.readFileSync(path.join(root, file)));
  }
  const digest = hash.digest('hex');
  const stamp = path.join(root, output, '.stamp');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
  await make();
  fs.writeFileSync(stamp, digest);
}
