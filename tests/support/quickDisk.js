import fs from 'node:fs';
import os from 'node:os';

const IN_MEMORY = '/dev/shm';
const ROOM_NEEDED = 2 ** 30;

function hasRoom(folder) {
  const { bavail, bsize } = fs.statfsSync(folder);
  return bavail * bsize >= ROOM_NEEDED;
}

/** Where tests keep short-lived files. On a real disk, deleting them takes a third of a fault sweep's time. */
export const QUICK_DISK = fs.existsSync(IN_MEMORY) && hasRoom(IN_MEMORY) ? IN_MEMORY : os.tmpdir();
