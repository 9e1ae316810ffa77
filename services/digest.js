import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The first 128 bits of the bytes' SHA-256, in hexadecimal. */
export async function digestOf(bytes) {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes), 0, 16);
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
