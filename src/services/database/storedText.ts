// Some text does not survive the trip to SQLite and back: React Native on iOS
// cuts a string at NUL, UTF-8 cannot hold half a surrogate pair, and decoders
// drop a leading BOM. Each such unit is stored as four private-use characters,
// one per hex digit, which a search for ordinary text can never match.
const DIGIT = 0xe000;
// The first digit has its own range, so that a match cannot start inside an escape.
const FIRST_DIGIT = 0xe010;

const PAIR_OR_FRAGILE =
  /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff\ufeff\ue000-\ue01f]/g;
const ESCAPE_START = /[\ue010-\ue01f]/;
const ESCAPE = /[\ue010-\ue01f][\ue000-\ue00f]{3}/g;

function escapeUnit(unit: string): string {
  const hex = unit.charCodeAt(0).toString(16).padStart(4, '0');
  return hex.replace(/./g, (digit, at) =>
    String.fromCharCode((at === 0 ? FIRST_DIGIT : DIGIT) + parseInt(digit, 16)),
  );
}

function unescapeUnit(digits: string): string {
  return String.fromCharCode(
    [...digits].reduce(
      (sum, digit) => sum * 16 + (digit.charCodeAt(0) % 16),
      0,
    ),
  );
}

export function toStoredText(text: string): string {
  return text.replace(PAIR_OR_FRAGILE, found =>
    found.length === 2 ? found : escapeUnit(found),
  );
}

export function fromStoredText(stored: string): string {
  // Hardly any text has one, and looking costs far less than replacing.
  return ESCAPE_START.test(stored)
    ? stored.replace(ESCAPE, unescapeUnit)
    : stored;
}
