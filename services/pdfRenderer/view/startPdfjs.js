import packed from '../../../generated/pdfjs.json';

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
  return globalThis.pdfjsLib;
}

function createCanvas(width, height) {
  return Object.assign(document.createElement('canvas'), { width, height });
}

/** Starts pdf.js in this document, and gives what `serveRequests` needs of its surroundings. */
export function startPdfjs() {
  const warnings = [];
  globalThis.pdfjsHost = { soon, ignore() {}, warn: (text) => warnings.push(String(text)) };
  const pdfjs = globalThis.pdfjsLib ?? loadLibrary();

  // A module worker does not start from file://.
  const url = URL.createObjectURL(new Blob([WORKER_HOST, packed.worker], { type: 'text/javascript' }));
  const port = new Worker(url);
  port.addEventListener('message', ({ data }) => data.warning && warnings.push(data.warning));

  return {
    pdfjs,
    warnings,
    createCanvas,
    files: packed.files,
    options: { worker: new pdfjs.PDFWorker({ port }) },
    stop() {
      port.terminate();
      URL.revokeObjectURL(url);
    },
  };
}
