import fc from 'fast-check';
import { zipSync } from 'fflate';
import { unparse } from 'papaparse';
import { preview } from '../../../test/support/import';
import { TODAY } from '../../../test/support/records';
import { rowsXml, workbookOf } from '../../../test/support/workbook';
import { plusDays } from '../time/days';

const HEADER = ['Creditor', 'Balance'];
const withRows = (xml, text) =>
  workbookOf({ Debts: rowsXml([HEADER, ['Alder', 5]]) + xml }, text);

test.each([
  ['.ods', zipSync({ 'content.xml': new Uint8Array(9) })],
  ['.xls', Buffer.from('d0cf11e0a1b11ae10000', 'hex')],
  ['a photo', Buffer.from('ffd8ffe000104a464946', 'hex')],
  ['PDF', '%PDF-1.7\n1 0 obj'],
  ['HTML', '<html><table><tr><td>Creditor'],
  ['JSON', '[\n{"name": "A",\n"balance": 1}]'],
])('%s is refused', async (_name, content) => {
  expect(await preview(content)).toEqual({ problem: 'otherFormat' });
});

test.each(['', '\ufeff\r\n,,\r\n', 'Creditor,Balance\n'])(
  '%j is empty',
  async text => {
    expect(await preview(text)).toEqual({ problem: 'empty' });
  },
);

const sharedCells = Array.from(
  { length: 3000 },
  (_, at) => `<row><c r="A${at + 3}" t="s"><v>0</v></c></row>`,
).join('');

test.each([
  ['cellLength', `Creditor\na${'\u0301\u0323'.repeat(50_000)}`],
  ['cellLength', `${'x'.repeat(4_900_000)},Balance\nA,1`],
  ['columns', `${'a,'.repeat(8000)}\n`.repeat(16)],
  ['rows', `Creditor,Balance\n${'A,1\n'.repeat(1_000_000)}`],
  ['unpackedSize', withRows(' '.repeat(20_000_000))],
  ['unpackedSize', withRows(sharedCells, 'x'.repeat(9000))],
  ['workbookCells', withRows('<row><c r="XFD1048576"><v>1</v></c></row>')],
])('a file past the limit on %s is refused (%#)', async (problem, content) => {
  expect(await preview(content)).toEqual({ problem });
});

test('a sheet that passes a limit costs none of the others', async () => {
  const { sheets, balances } = await preview(
    workbookOf({
      Spending: Array(6001).fill(['Tea', 2]),
      Blank: [],
      List: [HEADER, ['Alder', 5]],
    }),
  );
  expect(sheets).toMatchObject([{ problem: 'rows' }, { name: 'List' }]);
  expect(balances).toEqual([500]);
});

test('styles that reach the far corner of a sheet are no cells', async () => {
  const corner = '<row r="1048576"><c r="XFD1048576" s="0"/></row>';
  expect((await preview(withRows(corner))).balances).toEqual([500]);
});

test.each([
  ['<c r="B3" t="e"><f>Z9</f><v>#REF!</v></c>', 'Balance: #REF!'],
  ['<c r="B3"><f>B2*2</f><v></v></c>', 'Balance: =B2*2'],
])('%s needs review', async (cell, notes) => {
  const row = `<row><c r="A3" t="s"><v>0</v></c>${cell}</row>`;
  expect((await preview(withRows(row, 'Pine'))).debts[1]).toMatchObject({
    confirmedBalance: null,
    reviewFlags: ['confirmedBalance'],
    notes,
  });
});

test('a workbook’s numbers are never in doubt', async () => {
  const Debts = [HEADER, ['A', 1.234], ['B', 1000.1 - 1000], ['C', 2300]];
  const { balances, problems } = await preview(workbookOf({ Debts }));
  expect(balances).toEqual([123, 10, 230000]);
  expect(problems).toEqual({ 2: 'rounded' });
});

describe('any table, as a spreadsheet writes it', () => {
  const HEADINGS = {
    creditor: ['Creditor', 'Acreedor', 'Credor'],
    confirmedBalance: ['Balance', 'Saldo pendiente', 'Saldo devedor'],
    desiredMinPayment: ['Min. payment', 'Pago mínimo', 'Parcela'],
    dueDate: ['Due date', 'Vencimiento', 'Vencimento'],
    notes: ['Notes', 'Notas', 'Observações'],
    apr: ['APR', 'TAE', 'Juros'],
  };
  const fields = Object.keys(HEADINGS);
  const unit = fc.constantFrom(...'aé’€ ,;|\t"\n.1');
  const words = start => fc.string({ unit }).map(text => (start + text).trim());
  const orBlank = values => fc.option(values, { freq: 3 });
  const amount = orBlank(fc.integer({ min: 0, max: 999_999_999 }));
  const debts = fc.uniqueArray(
    fc.record({
      creditor: fc.nat().chain(number => words(`Firm ${number}x`)),
      confirmedBalance: amount,
      desiredMinPayment: amount,
      dueDate: orBlank(fc.nat(900).map(days => plusDays(TODAY, days))),
      notes: fc.oneof(words('Note'), fc.constantFrom('', '240.50', '000')),
      apr: amount,
    }),
    {
      minLength: 1,
      selector: ({ creditor }) => parseInt(creditor.slice(5), 10),
    },
  );
  const table = fc.record({
    debts,
    order: fc.shuffledSubarray(fields, { minLength: fields.length }),
    language: fc.nat(2),
    title: fc.constantFrom([], [['My debts, March'], []]),
  });

  function cellsOf({ debts: all, order, language, title }, money, day) {
    const cell = (value, field) =>
      typeof value === 'number'
        ? money(value / 100)
        : ((value && field === 'dueDate' ? day(new Date(value)) : value) ?? '');
    return [
      ...title.map(row => order.map((_, at) => row[at] ?? '')),
      order.map(field => HEADINGS[field][language]),
      ...all.map(debt => order.map(field => cell(debt[field], field))),
    ];
  }
  async function expectDebts(content, { debts: all }, answers) {
    const { rows, problems } = await preview(content, { answers });
    const facts = debt => fields.slice(0, -1).map(field => debt[field]);
    expect(
      rows.filter(({ role }) => !role).map(({ debt }) => facts(debt)),
    ).toEqual(all.map(facts));
    expect(problems).toEqual({});
  }
  const runs = { seed: 18, numRuns: 200 };

  test('comes back from a CSV', () => {
    const style = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t'),
      newline: fc.constantFrom('\r\n', '\n'),
      quotes: fc.boolean(),
      encoding: fc.constantFrom('utf8', 'utf16le'),
      locale: fc.constantFrom('en-US', 'en-GB', 'es-ES', 'pt-BR', 'fr-FR'),
      number: fc.constantFrom(
        {},
        { useGrouping: false },
        { style: 'currency', currency: 'EUR' },
      ),
    });
    return fc.assert(
      fc.asyncProperty(
        table,
        style,
        (one, { locale, number, encoding, ...csv }) => {
          const cells = cellsOf(
            one,
            value => value.toLocaleString(locale, number),
            date => date.toLocaleDateString(locale),
          );
          const order = locale === 'en-US' ? 'monthFirst' : 'dayFirst';
          const bytes = Buffer.from(`\ufeff${unparse(cells, csv)}`, encoding);
          return expectDebts(bytes, one, { order, marks: 'thousands' });
        },
      ),
      runs,
    );
  });

  test('comes back from a workbook', () => {
    const asItIs = value => value;
    return fc.assert(
      fc.asyncProperty(table, one =>
        expectDebts(workbookOf({ List: cellsOf(one, asItIs, asItIs) }), one),
      ),
      runs,
    );
  });
});
