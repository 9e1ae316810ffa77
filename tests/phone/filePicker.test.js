// As @android-only: iOS's picker hands over copies.
import fs from 'node:fs';
import path from 'node:path';
import { filePicks } from 'expo-document-picker';
import { importFiles } from '../../jobs/importing/importFiles';
import { Cancelled } from '../../lib/errors';
import { pickFiles } from '../../services/filePicker';
import { device, filesOnDisk, injectFault } from '../support/device';
import { pageJpeg } from '../support/pageImages';
import { restart } from '../support/restart';

const usersFiles = () => fs.readdirSync(path.join(device.root, 'outside'));
const TWO_FILES = ['a.jpg', 'b.jpg'].map((name) => ({ name, bytes: 'page' }));

describe('where the picker names the user’s own files', () => {
  beforeEach(restart);

  test('an import works on copies, and one that cannot be read does not stop the others', async () => {
    filePicks.push([{ name: 'In the cloud.pdf' }, { name: 'Receipt.jpg', bytes: await pageJpeg() }]);
    const files = await pickFiles();
    expect(files.map(({ uri }) => uri.split(':')[0])).toEqual(['file', 'file']);
    expect(await importFiles(files)).toMatchObject({
      documents: [{ title: 'Receipt' }],
      refusals: [{ name: 'In the cloud.pdf', cause: expect.stringMatching(/download it first/) }],
    });
    expect(usersFiles()).toHaveLength(1);
    expect(filesOnDisk('cache').filter((file) => file.includes('Picker'))).toEqual([]);
  });

  test('Cancel while copying leaves no copy', async () => {
    filePicks.push(TWO_FILES);
    const controller = new AbortController();
    const onProgress = (done) => done === 1 && controller.abort();
    await expect(pickFiles({ signal: controller.signal, onProgress })).rejects.toThrow(Cancelled);
    expect([usersFiles().length, filesOnDisk('cache')]).toEqual([2, []]);
  });

  test('a full disk is reported as that, and leaves no copy', async () => {
    filePicks.push(TWO_FILES);
    injectFault('full', 2);
    await expect(pickFiles()).rejects.toThrow('ENOSPC');
    expect([usersFiles().length, filesOnDisk('cache')]).toEqual([2, []]);
  });
});
