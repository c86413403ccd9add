// Preloaded into a server: its database's writes fail for as long as a file named FULL is in DATA_DIR.
const fs = require('node:fs');
const path = require('node:path');

const { writeSync } = fs;

fs.writeSync = (fd, ...rest) => {
  if (fd > 2 && fs.existsSync(path.join(process.env.DATA_DIR, 'FULL'))) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(fd, ...rest);
};
