import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** What the database keeps to check a code. With 120 random bits, it needs no salt or stretching. */
export async function verifierOf(code: string): Promise<string> {
  const { sha256 } = await import('@noble/hashes/sha2.js');
  return bytesToHex(sha256(utf8ToBytes(code)));
}
