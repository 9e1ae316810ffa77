import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { findChromium } from '../../../scripts/support/chromium';
import { buildWeb } from '../../../scripts/support/webBuild';
import { serveWeb } from '../../../scripts/support/webServer';
import { READING_OFF_ENTRY } from '../../support/readingOff';

const ALL_PERMISSIONS = ['camera', 'microphone', 'clipboard-read', 'clipboard-write'];
const SETTLE_MS = 500;

const launchOptions = (args = []) => ({
  executablePath: findChromium(),
  args: [
    // No name resolves, so Chromium's own services cannot call out either.
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    '--use-fake-device-for-media-stream',
    ...args,
  ],
});

/** One that many apps can be opened in, which saves two seconds each. Their storage is in memory. */
export const launchBrowser = () => chromium.launch(launchOptions());

async function deviceArguments(folder, { camera, microphone }) {
  const args = [];
  if (camera) {
    // One JPEG is a whole Motion JPEG film, which Chromium plays in a loop.
    const film = path.join(folder, 'camera.mjpeg');
    // Bars beside the picture would upset the decoder's threshold.
    const frame = sharp(camera).resize(1280, 720, { fit: 'inside' });
    await frame.flatten({ background: 'white' }).jpeg({ quality: 95 }).toFile(film);
    args.push(`--use-file-for-fake-video-capture=${film}`);
  }
  if (microphone) {
    const sound = path.join(folder, 'microphone.wav');
    await fs.writeFile(sound, typeof microphone === 'string' ? await fs.readFile(microphone) : microphone);
    args.push(`--use-file-for-fake-audio-capture=${sound}`);
  }
  return args;
}

/** Stops every request to another origin, and lists those and uncaught errors in `problems`. */
async function watchForProblems(context, origin) {
  const problems = [];
  const isElsewhere = (url) => /^(http|ws)s?:$/.test(url.protocol) && url.origin !== origin;
  const note = (url) => problems.push(`Request to another origin: ${url}`);
  await context.route(isElsewhere, (route) => {
    note(route.request().url());
    return route.abort();
  });
  await context.routeWebSocket(isElsewhere, (socket) => {
    note(socket.url());
    return socket.close();
  });
  context.on('weberror', (event) => problems.push(`Uncaught error: ${event.error().stack || event.error()}`));
  return problems;
}

function storeUnlessSet([key, text]) {
  if (location.protocol === 'http:') localStorage[key] ??= text;
}

/**
 * Opens the release web build at phone size with empty storage, in `browser` or a Chromium of its own.
 * `camera` is an image and `microphone` a WAV file (bytes or a path); `before(page)` runs ahead of loading.
 * `build` is another folder to serve. Text recognition is turned off, unless it `readsText`.
 */
export async function openApp({
  path: route = '/',
  standIns = false,
  build = buildWeb({ standIns }),
  browser,
  dark = false,
  width = 390,
  height = width < 375 ? 568 : 844,
  permissions = ALL_PERMISSIONS,
  camera,
  microphone,
  before,
  readsText = false,
  ...contextOptions
} = {}) {
  const server = await serveWeb(build);
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'sheaf-browser-'));
  const options = {
    baseURL: server.origin,
    viewport: { width, height },
    colorScheme: dark ? 'dark' : 'light',
    locale: 'en-US',
    permissions,
    ...contextOptions,
  };
  // What the camera sees and the microphone hears is fixed when Chromium starts.
  const context =
    browser && !camera && !microphone
      ? await browser.newContext(options)
      : await chromium.launchPersistentContext(path.join(folder, 'profile'), {
          ...launchOptions(await deviceArguments(folder, { camera, microphone })),
          ...options,
        });
  const page = context.pages()[0] ?? (await context.newPage());
  const app = {
    page,
    origin: server.origin,
    problems: await watchForProblems(context, server.origin),
    async screenshot(file) {
      await page.waitForLoadState('networkidle');
      // Sheets and toasts are moved by JavaScript, which gives no sign when it has finished.
      await page.waitForTimeout(SETTLE_MS);
      return page.screenshot({ path: file });
    },
    async close() {
      await context.close();
      server.close();
      await fs.rm(folder, { recursive: true, force: true, maxRetries: 3 });
    },
  };
  try {
    if (!readsText) await context.addInitScript(storeUnlessSet, READING_OFF_ENTRY);
    await before?.(page);
    await page.goto(route);
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

export function throwOnProblems(apps) {
  const problems = apps.flatMap((app) => app.problems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

/** Opens the app for the length of `work`, for the driver and benchmarks. */
export async function withApp(options, work) {
  const app = await openApp(options);
  try {
    return await work(app);
  } finally {
    await app.close();
    throwOnProblems([app]);
  }
}
