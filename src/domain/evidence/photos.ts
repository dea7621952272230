// Kinds that React Native shows on both platforms. HEIC and WebP each have only one.
const SIGNATURES = {
  jpg: [0xff, 0xd8, 0xff],
  png: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  gif: [0x47, 0x49, 0x46, 0x38],
};

/** How much of a file `imageExtension` needs. */
export const SIGNATURE_BYTES = 8;

/** Tells an image by its first bytes, since a file's name proves nothing. Null for anything else. */
export function imageExtension(start: Uint8Array): string | null {
  const match = Object.entries(SIGNATURES).find(([, signature]) =>
    signature.every((byte, index) => start[index] === byte),
  );
  return match?.[0] ?? null;
}
