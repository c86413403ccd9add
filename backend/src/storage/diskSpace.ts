import fs from 'node:fs/promises';

/** Uploads stop first, which leaves the database room to go on. It stops with two of its log files to spare. */
const RESERVED_BYTES = { uploads: 128 * 2 ** 20, database: 32 * 2 ** 20 };

export async function hasRoomFor(use: keyof typeof RESERVED_BYTES, folder: string) {
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize >= RESERVED_BYTES[use];
}
