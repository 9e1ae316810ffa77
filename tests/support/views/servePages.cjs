// What Expo's runtime is to the page of a hidden view.
const path = require('node:path');
const vm = require('node:vm');
const { parentPort } = require('node:worker_threads');
const { buildSync } = require('esbuild');

// Every supported web view has these two, and Node 20 has neither.
Promise.withResolvers ??= () => {
  const settlers = {};
  const promise = new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject }));
  return { promise, ...settlers };
};
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function (length = this.byteLength) {
  const resized = new Uint8Array(length);
  resized.set(new Uint8Array(this, 0, Math.min(length, this.byteLength)));
  return resized.buffer;
};

/** The exports of one of the app's files. */
function load(file) {
  const entryPoints = [path.join(__dirname, '../../..', file)];
  const [bundle] = buildSync({ entryPoints, bundle: true, write: false, globalName: 'loaded' }).outputFiles;
  return vm.runInThisContext(`${bundle.text}; loaded`);
}

const { serve } = load('engine/bridge/serve.js');

function actionsOver(port) {
  const calls = new Map();
  let callsMade = 0;

  const action =
    (actionId) =>
    (...args) =>
      new Promise((resolve, reject) => {
        const uid = ++callsMade;
        calls.set(uid, ({ result, error }) => {
          calls.delete(uid);
          return error ? reject(new Error(error.message)) : resolve(result);
        });
        port.postMessage(JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } }));
      });

  const window = { dispatchEvent: ({ detail }) => calls.get(detail.data.uid)?.(detail.data) };
  port.on('message', (script) => vm.compileFunction(script, ['window'])(window));
  return new Proxy({}, { get: (_, name) => action(name) });
}

/** Runs `start(stopSignal, fault)` for each page that a test opens. */
function servePages(start) {
  parentPort.on('message', ({ port, injectedScript, fault }) => {
    const listeners = {};
    vm.runInNewContext(injectedScript, {
      addEventListener: (type, listener) => (listeners[type] = listener),
      ReactNativeWebView: port,
    });
    if (fault === 'unparsed') return listeners.error?.({ message: 'SyntaxError: Unexpected token' });
    const life = new AbortController();
    port.on('close', () => life.abort());
    serve(actionsOver(port), () => {
      if (fault === 'throws') throw new TypeError('Promise.try is not a function');
      return start(life.signal, fault);
    });
  });
}

module.exports = { load, servePages };
