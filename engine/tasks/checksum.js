import { buf } from 'crc-32';

/** The CRC-32 of `piece`, going on from the `crc` of the bytes before it. */
export const checksum = async ({ crc }, { read }) => ({ crc: buf(await read('piece'), crc) >>> 0 });
