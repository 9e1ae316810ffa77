import { cbc } from '@noble/ciphers/aes';
import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFHexString,
  PDFSecurity,
  PDFString,
  mergeUint8Arrays,
} from 'pdf-lib';
import { isNamed, plainValues, refsIn, valueAt } from './objects';

const EVERYTHING = {
  printing: 'highResolution',
  modifying: true,
  copying: true,
  annotating: true,
  fillingForms: true,
  contentAccessibility: true,
  documentAssembly: true,
};

const AES_BLOCK = 16;

const locks = new WeakMap();

/** Makes every file that is written from `pdf` need `password` to open. Without one, none does. */
export function setPassword(pdf, password) {
  if (password) locks.set(pdf, { password });
  else locks.delete(pdf);
}

export const passwordOf = (pdf) => locks.get(pdf)?.password;

const coversAllWithAes256 = (dictionary) =>
  plainValues(dictionary).R === 6 &&
  plainValues(dictionary).EncryptMetadata !== false &&
  ['StmF', 'StrF'].every((key) => isNamed(valueAt(dictionary, key), 'StdCF')) &&
  isNamed(valueAt(dictionary, 'CF', 'StdCF', 'CFM'), 'AESV3') &&
  !valueAt(dictionary, 'EFF');

/** `setPassword` for a document that `password` has just opened. Its own key, if as strong, spares a phone seconds. */
export function keepPassword(pdf, password) {
  const { decryption, trailerInfo } = pdf.context;
  if (!decryption || !password) return;
  const { dictionary, key } = decryption;

  function encrypt(bytes) {
    const start = globalThis.crypto.getRandomValues(new Uint8Array(AES_BLOCK));
    return mergeUint8Arrays([start, cbc(key, start).encrypt(bytes)]);
  }

  const isReusable = coversAllWithAes256(dictionary) && refsIn(dictionary).length === 0;
  locks.set(pdf, { password, cipher: isReusable ? { dictionary, ID: trailerInfo.ID, encrypt } : undefined });
}

function newCipher(userPassword) {
  // pdf-lib's own writer would leave strings readable, and the document's streams encrypted in memory.
  const context = PDFContext.create();
  const security = PDFSecurity.create(context, { userPassword, permissions: EVERYTHING }).encrypt();
  const { Encrypt, ID } = context.trailerInfo;
  return { dictionary: context.lookup(Encrypt), ID, encrypt: security.getEncryptFn() };
}

/** AES-256 for a document that has a password: `{ dictionary, ID, encrypt(bytes) }`. */
export function cipherOf(pdf) {
  const lock = locks.get(pdf);
  // Kept, since keys are slow to derive by design.
  return lock && (lock.cipher ??= newCipher(lock.password));
}

export const encryptedLength = (length) => (Math.floor(length / AES_BLOCK) + 2) * AES_BLOCK;

export function withStringsEncrypted(object, cipher) {
  const convert = (value) => withStringsEncrypted(value, cipher);
  if (object instanceof PDFString || object instanceof PDFHexString) {
    return PDFHexString.fromBytes(cipher.encrypt(object.asBytes()));
  }
  if (object instanceof PDFArray) return object.context.obj(object.asArray().map(convert));
  if (!(object instanceof PDFDict)) return object;
  const entries = object.entries().map(([key, value]) => [key, convert(value)]);
  return PDFDict.fromMapWithContext(new Map(entries), object.context);
}
