import fc from 'fast-check';
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { previewText } from '../../../test/support/import';

const sample = name => readFileSync(`test/cases/import/${name}.csv`, 'utf8');
const CLEAN = sample('clean');
const SAVED = sample('spreadsheet');

test.each([
  ['a clean file', CLEAN],
  ['its spreadsheet twin', SAVED],
  ['tabs', SAVED.replaceAll(';', '\t')],
  ['bars', SAVED.replaceAll(';', '|')],
  ['a sep= line', `sep=^\r\n${SAVED.slice(1).replaceAll(';', '^')}`],
  ['mixed line endings', CLEAN.replace('\n', '\r').replace('\n', '\r\n')],
  ['spaces after commas', CLEAN.replace(/,(?! )/g, ', ')],
  ['accents stored apart', CLEAN.normalize('NFD')],
  ['no-break spaces', CLEAN.replaceAll(' ', '\u00a0')],
  ['control codes', CLEAN.replace('Two months', '\x1b[32m$&\x1b[0m\0')],
  ['a short row', CLEAN.replace('02,', '02')],
  ['a padded row', CLEAN.replace('02,', '02,,,')],
  ['a delimiter after every row', CLEAN.replaceAll('\n', ',\n')],
  ['details above the table', `Saved on,2027-03-01\nName,Sam\n\n${CLEAN}`],
  ['group names above the header', `Details,Values,,\n${CLEAN}`],
  ['a row of units', CLEAN.replace('\n', '\n,EUR,,\n')],
  [
    'the header repeated',
    CLEAN.replace('Pine', 'Creditor,Balance,Due date,Notes\nPine'),
  ],
  ['a code fence', `\`\`\`csv\n${CLEAN}\`\`\``],
  ['rows of bare delimiters', CLEAN + ',,,\r\n'.repeat(100_000)],
])('%s gives the same debts', (_name, text) => {
  const { debts, unreadable, questions } = previewText(text);
  expect({ unreadable, questions }).toEqual({ unreadable: {}, questions: [] });
  expect(
    debts.map(one => [
      one.creditor,
      one.confirmedBalance,
      one.dueDate,
      one.notes,
    ]),
  ).toEqual([
    [
      'Alder Energy',
      124050,
      '2027-03-25',
      'Meter reading disputed, letter sent',
    ],
    ['Crédit Sauvé', 8600, '2027-04-02', ''],
    ['Pine Lettings', 230000, null, 'Two months'],
  ]);
});

test('line numbers count blank lines and the lines inside a cell', () => {
  const { unreadable, debts } = previewText(
    'sep=,\r\nCreditor,Balance,Notes\r\n\r\nAlder,1,"a\r\nb\nc"\rBirch,lots,\n',
  );
  expect(debts[0].notes).toBe('a\nb\nc');
  expect(unreadable).toEqual({
    7: expect.stringMatching(/“lots” under “Balance”/),
  });
});

test.each([
  ['Birch,1,240.50,late', /more cells/],
  ['Birch,1,240.50,', /split across/],
  ['Birch,1,240.50', /split across/],
  ['Birch,86,50,', /split across/],
  ['Birch, Oak and Co,100,', /more cells/],
  ['Birch,100,"never closed', /quotation mark/],
  ['"Birch,100,', /quotation mark/],
  [',70,', /no creditor/],
  ['-,70,', /no creditor/],
  [`${'B'.repeat(81)},1,`, /limit is 80 characters/],
  ['Birch,10000000000,', /limit for one amount/],
])('%s is listed, and the rows around it are kept', (row, reason) => {
  const { balances, unreadable } = previewText(
    `Creditor,Balance,Notes\nAlder,1,\n${row}\nPine,2,"a, b"\nElm,4,`,
  );
  expect(balances).toEqual([100, 200, 400]);
  expect(unreadable).toEqual({ 3: expect.stringMatching(reason) });
});

test('the form’s rules between two fields hold', () => {
  const { unreadable } = previewText(
    'Creditor,Received,Due date,Original,Disputed\nA,2027-06-01,2027-05-01,,\nB,,,100,200',
  );
  expect(unreadable[2]).toMatch(/earlier than the date received/);
  expect(unreadable[3]).toMatch(/more than the original/);
});

test('a cell’s text stays text in its reason', () => {
  const cell = '{{reason}} $t(common.ok)';
  expect(previewText(`Creditor,Balance\nA,${cell}`).unreadable[2]).toMatch(
    `“${cell}” under “Balance”: Enter`,
  );
});

test('a file with no header keeps its first row, and rival amounts are left to the user', () => {
  const one = previewText('March\nCar loan;1.240,50;25/03/2027\nBank;86,00;');
  expect(one.sheet.source).toBe('noHeadings');
  expect(one).toMatchObject({ balances: [124050, 8600], skipped: [1] });
  expect(previewText('Alder,19.9,500\nPine,4.5,90').sheet.columns).toEqual({
    creditor: 0,
  });
});

test('headings in another language are a header, with nothing matched', () => {
  const { sheet, refusal } = previewText('Gläubiger;Betrag\nAlder;86,00');
  expect(sheet.headings).toEqual(['Gläubiger', 'Betrag']);
  expect(refusal).toMatch(/No column is set as “Creditor”/);
});

test('a second table with other columns is not read by the first one’s', () => {
  const { balances, unreadable } = previewText(
    'Creditor,Balance,APR\nAlder,100,5\n\nLender,APR,Balance\nPine,19.9,700',
  );
  expect(balances).toEqual([10000]);
  expect(unreadable[5]).toMatch(/second table/);
});

test.each([
  ['XLSX', Buffer.from('PK\x03\x04\x14\x00[Content_Types].xml')],
  ['PDF', Buffer.from('%PDF-1.7\n1 0 obj')],
  ['HTML', Buffer.from('<html><table><tr><td>Creditor')],
  ['JSON', Buffer.from('[\n{"name": "A",\n"balance": 1}]')],
  ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  ['UTF-16 with no BOM', Buffer.from('Creditor,Balance\nA,1', 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
  ['Windows-1252 after a BOM', Buffer.from(`\xef\xbb\xbf${CLEAN}`, 'latin1')],
])('%s is refused', (_name, bytes) => {
  expect(previewText(bytes.toString())).toEqual({ problem: 'notCsv' });
});

test.each(['', '\ufeff\r\n,,\r\n', 'Creditor,Balance\n'])(
  '%j is empty',
  text => {
    expect(previewText(text)).toEqual({ problem: 'empty' });
  },
);

test('the debt limit counts debts, not titles or totals', () => {
  const file = count =>
    `Title\nCreditor,Balance\n${'A,1\n'.repeat(count)}Total,${count}`;
  expect(previewText(file(2000)).debts).toHaveLength(2000);
  expect(previewText(file(2001)).refusal).toMatch(/limit of 2,000 debts/);
  expect(previewText(file(1_000_000))).toEqual({ problem: 'tooMany' });
});

test('every row of any table is accounted for, once', () => {
  const piece = fc.constantFrom(
    ...'A|Total|1|240.50|-|25/03/2027|"|,|,|;|\n|\r| |(|)'.split('|'),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), pieces => {
      const { sheet, entries, questions } = previewText(
        `Creditor,Balance,Due date\nAlder,1.50,\n${pieces.join('')}`,
      );
      fc.pre(questions.length === 0);
      expect(entries.map(({ line }) => line)).toEqual(
        sheet.rows.map(({ line }) => line),
      );
    }),
    { seed: 7, numRuns: 200 },
  );
});
