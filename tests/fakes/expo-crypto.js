import { createHash } from 'node:crypto';

export { getRandomValues, randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = async (algorithm, data) =>
  new Uint8Array(createHash(algorithm.replace('-', '')).update(data).digest()).buffer;
