// Builds whatever is out of date: `node scripts/build.mjs [web] [console] [server]`.
import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';

import { root, run, runTool } from './run.mjs';
import { whenStale } from './stamp.mjs';

const common = ['package-lock.json', 'scripts', 'domain', 'locales', 'constants'];

function compress(folder) {
  for (const name of fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => /\.(m?js|css|ttf)$/.test(file))) {
    const file = path.join(folder, name);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(fs.readFileSync(file), { level: 9 }));
  }
}

const targets = {
  web: {
    inputs: ['app', 'assets', 'components', 'hooks', 'lib', 'services', 'app.config.ts', 'metro.config.js'],
    // The web build talks to the server that serves it, whatever address is set for phones.
    make: () =>
      runTool('expo', ['export', '-p', 'web', '--output-dir', 'dist/web'], {
        WEB_BASE_URL: '/app',
        EXPO_PUBLIC_API_URL: '',
        EXPO_NO_DOTENV: '1',
      }),
  },
  console: { inputs: ['console'], make: () => runTool('vite', ['build', 'console', '--logLevel', 'warn']) },
  server: { inputs: ['backend/src'], make: () => run(process.execPath, ['scripts/build-server.mjs']) },
};

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(targets)) {
  await whenStale(`dist/${name}`, [...common, ...targets[name].inputs], async () => {
    console.log(`Building the ${name} bundle…`);
    await targets[name].make();
    if (name !== 'server') compress(path.join(root, 'dist', name));
  });
}
