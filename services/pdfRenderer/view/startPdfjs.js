import { startWorker } from '../../../engine/bridge/startWorker';
import packed from '../../../generated/pdfjs.json';
import { fromBase64 } from '../../../lib/base64';

// pdf.js ignores a message that is not addressed to it, and the order of messages is kept.
const WORKER_HOST = 'self.pdfjsHost = { warn: (text) => postMessage({ warning: String(text) }) };';

/** Stands in for requestAnimationFrame, which never fires in a hidden view; timers are slowed there too. */
function soon(task) {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    task();
  };
  port2.postMessage(null);
}

function loadLibrary() {
  const script = document.createElement('script');
  script.textContent = packed.library;
  document.head.append(script);
  script.remove();
  if (!globalThis.pdfjsLib) throw new Error('The script of pdf.js failed');
  return globalThis.pdfjsLib;
}

function createCanvas(width, height) {
  return Object.assign(document.createElement('canvas'), { width, height });
}

async function addFont(family, file, descriptors) {
  document.fonts.add(await new FontFace(family, fromBase64(packed.files[file]), descriptors).load());
}

/** Starts pdf.js in this document, and gives what `serveRequests` needs of its surroundings. */
export async function startPdfjs(stopSignal) {
  const warnings = [];
  globalThis.pdfjsHost = {
    soon,
    createCanvas,
    addFont,
    ignore() {},
    warn: (text) => warnings.push(String(text)),
  };
  const pdfjs = globalThis.pdfjsLib ?? loadLibrary();

  const port = await startWorker([WORKER_HOST, packed.worker], stopSignal);
  port.addEventListener('message', ({ data }) => data.warning && warnings.push(data.warning));

  return {
    pdfjs,
    warnings,
    createCanvas,
    files: packed.files,
    options: { worker: new pdfjs.PDFWorker({ port }) },
  };
}
