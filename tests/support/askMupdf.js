import { readFileSync } from 'node:fs';
import path from 'node:path';

// MuPDF is an ES module with top-level await, which Jest cannot load, so it runs in a thread. Node's own
// require outlives a test file, so one thread serves them all.
const { createSyncFn } = process.getBuiltinModule('node:module').createRequire(__filename)('synckit');

/** Runs a task of mupdfThread.mjs on a PDF, given as bytes or a path. */
export function askMupdf(source, request) {
  const bytes = typeof source === 'string' ? readFileSync(source) : new Uint8Array(source);
  return createSyncFn(path.join(__dirname, 'mupdfThread.mjs'))(bytes, request);
}
