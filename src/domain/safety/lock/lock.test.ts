import { createHash } from 'node:crypto';
import { wasAwayTooLong } from './absence';
import { pinDigits, waitLeft } from './pin';
import { codeCharacters, codeFrom, strayIn } from './recoveryCode';
import { verifierOf } from './verifier';

const bytes = length => Uint8Array.from({ length }, (_, index) => index);

test('a code is six groups of four, and every character is as likely as the next', () => {
  expect(codeFrom(bytes(24))).toBe('0123-4567-89AB-CDEF-GHJK-MNPQ');
  expect(codeFrom(bytes(256)).replaceAll('-', '')).toBe(
    '0123456789ABCDEFGHJKMNPQRSTVWXYZ'.repeat(8),
  );
});

test.each(['ab01-cd10', ' ABO1 CDlo\n', 'AB0I–CD10', '\u200eＡＢ０１ — cd1٠'])(
  '%j is read as the code that was shown',
  typed => {
    expect(codeCharacters(typed)).toBe('AB01CD10');
  },
);

test('a character outside the alphabet is found', () => {
  expect(['AB01', 'AU01', 'A😀'].map(strayIn)).toEqual([undefined, 'U', '😀']);
});

test('the verifier is the SHA-256 of the code as shown', async () => {
  const code = codeFrom(bytes(24));
  expect(await verifierOf(code)).toBe(
    createHash('sha256').update(code).digest('hex'),
  );
});

test('a PIN takes the digits of any keyboard', () => {
  expect(pinDigits('١٢ ３4x')).toBe('1234');
});

test('the delay grows to an hour', () => {
  const seconds = (wrong, uptime) =>
    waitLeft({ wrong, lastAt: 0 }, uptime) / 1000;
  expect([4, 5, 6, 7, 8, 9, 999].map(tries => seconds(tries, 0))).toEqual([
    0, 30, 60, 300, 900, 3600, 3600,
  ]);
  expect([0, 29_000, 30_000].map(now => seconds(5, now))).toEqual([30, 1, 0]);
});

test.each([
  [29_999, 29_999, false],
  [30_000, 0, true],
  [5000, 30_000, true],
  [-1, 5000, true],
])(
  'away %d ms by the clock and %d by uptime locks: %s',
  (clock, uptime, locks) => {
    expect(wasAwayTooLong({ clock: 0, uptime: 0 }, { clock, uptime })).toBe(
      locks,
    );
  },
);
