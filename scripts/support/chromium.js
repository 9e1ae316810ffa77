const fs = require('node:fs');
const { chromium } = require('playwright-core');
const which = require('which');
const { runPackage } = require('./commands');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** The path of Chromium: CHROMIUM_PATH, one on PATH, or Playwright's own, installed if need be. */
function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ?? COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (found) return found;
  if (!fs.existsSync(chromium.executablePath())) {
    console.error('Chromium is not on PATH (or in CHROMIUM_PATH), so Playwright downloads its own…');
    runPackage('playwright-core', ['install', 'chromium', '--no-shell']);
  }
  return chromium.executablePath();
}

module.exports = { findChromium };
