// Loads the exported phone bundles' hidden views from file://, as a phone does, and gives each some work.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { chromium } = require('playwright-core');
const { findChromium } = require('../support/chromium');
const { checkPhoneEngine } = require('./phoneEngine');
const { checkPhoneRenderer } = require('./phoneRenderer');

const TIME_LIMIT_MS = 60_000;
// Exported pages are named by hash, so each is told by a word that only its script holds.
const CHECKS = { pdfjsLib: checkPhoneRenderer, mozjpeg_enc: checkPhoneEngine };

/** Runs in the page: what Expo's native side provides, in a view that is hidden and so draws no frames. */
function imitateWebView({ names, workerPrelude }) {
  globalThis.requestAnimationFrame = () => 0;
  globalThis.ReactNativeWebView = {
    injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'ios', initialProps: { props: {}, names } }),
    async postMessage(message) {
      const { type, data } = JSON.parse(message);
      if (type !== '$$native_action') return;
      const result = await globalThis[data.actionId](...data.args);
      const detail = { type: '$$native_action_result', data: { ...data, result } };
      globalThis.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
    },
  };
  // Workers are made from Blobs.
  globalThis.Blob = class extends Blob {
    constructor(parts, options) {
      super([workerPrelude, ...parts], options);
    }
  };
}

async function answerFrom(browser, html, request, { read, workerPrelude = '' }) {
  const page = await browser.newPage({ offline: true });
  const messages = [{ id: 1, request }];
  let actions;
  const answered = new Promise((resolve, reject) => {
    actions = {
      started() {},
      failedToStart: (cause) => reject(new Error(`${html} did not start: ${cause}`)),
      receive: () => messages.shift() ?? new Promise(() => {}),
      reply: (id, answer) => resolve(answer),
      read: (id, ...what) => read(...what),
    };
    page.on('pageerror', reject);
    setTimeout(() => reject(new Error(`${html} gave no answer`)), TIME_LIMIT_MS).unref();
  });
  for (const [name, action] of Object.entries(actions)) await page.exposeFunction(name, action);
  await page.addInitScript(imitateWebView, { names: Object.keys(actions), workerPrelude });
  const [answer] = await Promise.all([answered, page.goto(pathToFileURL(html).href)]);
  return answer;
}

function scriptsOf(html) {
  const sources = [...fs.readFileSync(html, 'utf8').matchAll(/<script[^>]* src="([^"]+)"/g)];
  return sources.map(([, source]) => fs.readFileSync(path.join(path.dirname(html), source), 'utf8')).join('');
}

async function checkPhoneViews(exportFolder) {
  const folder = path.join(exportFolder, 'www.bundle');
  const names = fs.readdirSync(folder).filter((name) => name.endsWith('.html'));
  const pages = names.map((name) => path.join(folder, name));
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const [word, check] of Object.entries(CHECKS)) {
      const matching = pages.filter((html) => scriptsOf(html).includes(word));
      assert.ok(matching.length > 0, `No page in ${folder} holds ${word}`);
      for (const html of matching) await check((...work) => answerFrom(browser, html, ...work));
    }
  } finally {
    await browser.close();
  }
}

module.exports = { checkPhoneViews };
