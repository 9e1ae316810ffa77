import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { device, diskPath, onNewDevice, operate } from '../support/device';

// Follows the class API's Swift and Kotlin, on real files outside the app's folders.

const isIos = Platform.OS === 'ios';
const ANDROID_DELETE_LIMIT = 2000;

export const AssetField = { CREATION_TIME: 'creationTime', MEDIA_TYPE: 'mediaType' };
export const MediaType = { IMAGE: 'image', VIDEO: 'video' };
export const MediaSubtype = {
  LIVE_PHOTO: 'livePhoto',
  SCREENSHOT: 'screenshot',
  HIGH_FRAME_RATE: 'highFrameRate',
};

const emptyLibrary = () => ({
  assets: new Map(),
  added: 0,
  /** What the user answers when asked for access: 'all', 'limited' or 'none'. */
  answer: 'all',
  access: 'none',
  mayAdd: false,
  /** Answers the system's confirmation, given the names of the assets. */
  confirmDelete: jest.fn(async () => true),
  onPicker: jest.fn(),
  /** Names of assets that iOS had to export. */
  fetched: [],
});

export const photoLibrary = emptyLibrary();

onNewDevice(() => Object.assign(photoLibrary, emptyLibrary()));

/**
 * Puts a file in the library, and gives its record. `content` is bytes, or the length of an empty file.
 * `isShared: false` hides it under limited access; `isLocked` makes deleting it fail on old Android.
 */
export function addAsset(filename, content, fields) {
  const number = ++photoLibrary.added;
  const mediaType = /\.(mov|mp4)$/i.test(filename) ? 'video' : 'image';
  const folder = fields?.subtypes?.includes('screenshot') && !isIos ? 'Screenshots' : 'DCIM';
  const file = path.join(device.root, 'outside', String(number), folder, filename);
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, typeof content === 'number' ? '' : content);
  if (typeof content === 'number') fs.truncateSync(file, content);
  const asset = {
    id: isIos ? `ph://ASSET-${number}/L0/001` : `content://media/external/${mediaType}/media/${number}`,
    creationTime: Date.UTC(2026, 0, number),
    modificationTime: 1000,
    width: 1920,
    height: 1080,
    duration: null,
    isFavorite: false,
    isShared: true,
    subtypes: [],
    filename,
    mediaType,
    file,
    ...fields,
  };
  photoLibrary.assets.set(asset.id, asset);
  return asset;
}

export const assetNames = () => [...photoLibrary.assets.values()].map(({ filename }) => filename);

export const getPermissionsAsync = async () => ({
  granted: photoLibrary.access !== 'none',
  accessPrivileges: photoLibrary.access,
});

export async function requestPermissionsAsync(writeOnly) {
  const { answer } = photoLibrary;
  // To Android, limited access is a refusal, so asking again opens the picker again.
  if (!isIos && !writeOnly && photoLibrary.access === 'limited') photoLibrary.onPicker();
  // Android 13 and later need no permission to add, so nothing is asked.
  const granted = answer !== 'none' || (writeOnly && !isIos && Platform.Version >= 33);
  if (!writeOnly) photoLibrary.access = answer;
  photoLibrary.mayAdd ||= granted;
  return { granted, status: granted ? 'granted' : 'denied', accessPrivileges: answer };
}

export const presentPermissionsPicker = async (mediaTypes) => photoLibrary.onPicker(mediaTypes);

export class Query {
  steps = [];

  within(field, values) {
    this.steps.push((rows) => rows.filter((row) => values.includes(row[field])));
    return this;
  }

  orderBy({ key, ascending = true }) {
    this.steps.push((rows) => rows.sort((a, b) => (a[key] - b[key]) * (ascending ? 1 : -1)));
    return this;
  }

  async exeForMetadata() {
    const { assets, access } = photoLibrary;
    const rows = [...assets.values()]
      .filter(({ isShared }) => access === 'all' || (access === 'limited' && isShared))
      .map(({ file, subtypes, isShared, isInCloud, isLocked, ...metadata }) => metadata);
    return this.steps.reduce((result, step) => step(result), rows);
  }
}

export class Asset {
  constructor(id) {
    this.id = id;
  }

  get record() {
    const record = photoLibrary.assets.get(this.id);
    if (!record) throw new Error(`Asset not found: ${this.id}`);
    return record;
  }

  getMediaSubtypes() {
    if (!isIos) throw new Error('getMediaSubtypes is only available on iOS');
    return Promise.resolve().then(() => this.record.subtypes);
  }

  getIsInCloud() {
    if (!isIos) throw new Error('getIsInCloud is only available on iOS');
    return Promise.resolve().then(() => !!this.record.isInCloud);
  }

  async getUri() {
    const { file, filename, mediaType, isInCloud, subtypes } = this.record;
    if (isIos && isInCloud) throw new Error('Failed to extract URI');
    if (isIos && subtypes.includes('highFrameRate')) photoLibrary.fetched.push(filename);
    return pathToFileURL(file).href + (isIos && mediaType === 'video' ? '#YnBsaXN0MDA' : '');
  }

  static async create(uri) {
    if (!photoLibrary.mayAdd) throw new Error('Failed to grant permissions');
    const file = diskPath(uri);
    return operate(
      'save photo',
      { grows: true },
      () => new Asset(addAsset(path.basename(file), fs.readFileSync(file)).id),
    );
  }

  static async delete(assets) {
    if (isIos && photoLibrary.access === 'none') throw new Error('Unable to grant permissions');
    const records = assets.map(({ id }) => photoLibrary.assets.get(id)).filter(Boolean);
    const asksFirst = isIos || Platform.Version >= 30;
    if (!isIos && asksFirst && assets.length > ANDROID_DELETE_LIMIT)
      throw new Error('URI list restricted to at most 2000 URIs');
    if (asksFirst && !(await photoLibrary.confirmDelete(records.map(({ filename }) => filename))))
      throw declined();
    for (const { id, file } of records.filter(({ isLocked }) => asksFirst || !isLocked)) {
      fs.rmSync(file);
      photoLibrary.assets.delete(id);
    }
  }
}

function declined() {
  const [code, message] = isIos
    ? ['ERR_UNEXPECTED', 'The operation couldn’t be completed. (PHPhotosErrorDomain error 3072.)']
    : ['ERR_PERMISSIONS', "User didn't grant write permission to requested files."];
  return Object.assign(new Error(message), { code });
}
