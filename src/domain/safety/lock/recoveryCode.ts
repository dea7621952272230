import { plainCharacters } from '../../money/characters';

/** Crockford's base32, which has no I, L, O or U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const CODE_LENGTH = 24;

/** The code as it is shown, which is also the zip's password. */
export function inGroups(characters: string): string {
  return characters.replace(/.{4}(?=.)/g, '$&-');
}

/** Takes five bits from each byte. 32 divides 256, so no character is likelier than another. */
export function codeFrom(randomBytes: Uint8Array): string {
  const characters = Array.from(
    randomBytes,
    byte => ALPHABET[byte % ALPHABET.length],
  );
  return inGroups(characters.join(''));
}

/** Forgives case, spaces, dashes, O for 0, and I or L for 1. */
export function codeCharacters(typed: string): string {
  return plainCharacters(typed)
    .toUpperCase()
    .replace(/[ -]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** The first character that no code holds. */
export function strayIn(characters: string): string | undefined {
  return Array.from(characters).find(one => !ALPHABET.includes(one));
}
