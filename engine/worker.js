// The script of each of the engine's workers. It runs one task at a time.
import { fromBase64, toBase64 } from '../lib/base64';
import { TASKS } from './tasks';

const awaited = new Map();

function fetchFromApp(name) {
  postMessage({ wanted: name });
  return new Promise((resolve) => awaited.set(name, [...(awaited.get(name) ?? []), resolve]));
}

async function run({ task, params, asText }) {
  const read = (name) => fetchFromApp(name).then((content) => (asText ? fromBase64(content) : content));
  const result = await TASKS[task](params, { read });
  const answer = { values: {}, contents: {} };
  for (const [key, value] of Object.entries(result)) {
    if (value instanceof Uint8Array) answer.contents[key] = asText ? toBase64(value) : value;
    else answer.values[key] = value;
  }
  return answer;
}

addEventListener('message', async ({ data: { request, name, content } }) => {
  if (!request) return awaited.get(name).shift()(content);
  postMessage({ answer: await run(request).catch(describeFailure) });
});

// Emscripten throws numbers and strings too.
const describeFailure = (error) => ({
  failure: error?.name ?? 'Error',
  message: error?.message ?? String(error),
});

postMessage({ isReady: true });
