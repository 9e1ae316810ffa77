import fs from 'node:fs';
import path from 'node:path';
import { premium } from '../../../stores/premium';
import { settings } from '../../../stores/settings';
import contents from '../../fixtures/library-v1/contents.json';
import records from '../../fixtures/library-v1/records.json';
import { openApp, see } from '../../support/app';
import { device, diskPath, filesOnDisk } from '../../support/device';
import { describeLibrary, findStrays } from '../../support/libraryState';
import { restart } from '../../support/restart';

// The app made this library. It is never regenerated: every release has to open it as it is.
test('a library in format version 1 opens whole', async () => {
  fs.cpSync(path.join(__dirname, '../../fixtures/library-v1/document'), diskPath(''), { recursive: true });
  device.savedRecords = new Map(Object.entries(records));
  const files = filesOnDisk();
  await restart();

  expect(describeLibrary()).toEqual(contents);
  expect(contents.documents).toHaveLength(6);
  expect(filesOnDisk()).toEqual(files);
  expect(findStrays()).toEqual([]);
  expect(settings.get()).toMatchObject({ scanFilter: 'gray', compressionLevel: 'strong', language: 'de-DE' });
  expect(premium.get()).toMatchObject({ entitlement: { active: true, plan: 'yearly' } });
  await openApp();
  await see('Lease – Łódź (compressed)');
});
