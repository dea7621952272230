import { previewText } from '../../../test/support/import';

const column = (heading, cells, options) =>
  previewText(
    `Creditor;${heading}\n${cells.map((cell, at) => `Firm ${at};${cell}`).join('\n')}`,
    options,
  );
const dueDates = (cells, options) =>
  column('Due date', cells, options).debts.map(debt => debt.dueDate);

describe('amounts', () => {
  test.each([
    [
      ['€1,240.50', '2,300', '86 EUR'],
      [124050, 230000, 8600],
    ],
    [
      ['86,5', '2.300', '1 240,50 €'],
      [8650, 230000, 124050],
    ],
    [
      ['1.234.567', '2.300'],
      [123456700, 230000],
    ],
    [
      ['1240.500', '86.000'],
      [124050, 8600],
    ],
    [
      ['500,-', "1'240.50", '86 euros', '1.2405E+03'],
      [50000, 124050, 8600, 124050],
    ],
    [
      ['-1,240.50', '(€86.00)', '€ (5)', '7-', '−9', '0'],
      [124050, 8600, 500, 700, 900, 0],
    ],
    [
      ['-', 'N/A', '—', '€ -', '?', 'não sei', '0'],
      [null, null, null, null, null, null, 0],
    ],
  ])('%j reads the same on any phone', (cells, balances) => {
    for (const locale of ['en-US', 'de-DE']) {
      expect(column('Balance', cells, { locale })).toMatchObject({
        balances,
        questions: [],
      });
    }
  });

  test.each([
    [['86.50', '2.300'], /ambiguous/],
    [['86.50', '1240.5678'], /more decimals/],
    [['86.50', '1,0000'], /ambiguous/],
    [['86.50', '#REF!'], /in digits/],
    [['86.50', '1.23E+11'], /in digits/],
    [['86.50', '-20'], /negative while others are not/],
    [['-86.50', '20', '-5'], /positive while most are negative/],
    [['€86.50', '$20'], /in \$, and your amounts are in EUR/],
  ])('the second of %j is listed', (cells, reason) => {
    expect(column('Balance', cells).unreadable).toEqual({
      3: expect.stringMatching(reason),
    });
  });

  test.each([
    ['EUR', 'en-US', 125000, 125],
    ['EUR', 'de-DE', 125000, 125],
    ['KWD', 'en-US', 1250000, 1250],
  ])(
    '1.250 alone is asked about, in %s on %s',
    (currency, locale, thousands, decimals) => {
      const read = answer =>
        column('Balance', ['1.250', '0'], {
          currency,
          locale,
          answers: { 1: answer },
        });
      expect(read()).toMatchObject({ questions: [{ column: 1 }], entries: [] });
      expect(read('thousands').balances).toEqual([thousands, 0]);
      expect(read('decimals').balances).toEqual([decimals, 0]);
    },
  );
});

describe('dates', () => {
  test.each([
    '2027-03-25',
    '2027/3/25',
    '20270325',
    '25/03/2027',
    '3/25/27',
    '25.3.27',
    '25 Mar 2027',
    '25-Mar-27',
    'March 25th, 2027',
    'Thursday, the 25th of March 2027',
    '25 de marzo de 2027',
    'jue, 25 mar. 2027',
    'quinta-feira, 25 de março de 2027',
    '2027-03-25T23:30:00.000-05:00',
    '3/25/2027 12:00:00 AM',
    '25/03/2027 às 18h40',
    '46471',
  ])('%s', cell => {
    expect(dueDates([cell])).toEqual(['2027-03-25']);
  });

  test('month names of each language', () => {
    expect(
      dueDates([
        '1º de enero de 2027',
        '2/dez/27',
        '3 Sept 99',
        'mar, 4 mayo 2027',
      ]),
    ).toEqual(['2027-01-01', '2027-12-02', '1999-09-03', '2027-05-04']);
  });

  test('one telling date settles its column', () => {
    expect(dueDates(['03/04/2027', '25/03/2027'])[0]).toBe('2027-04-03');
    expect(dueDates(['03/04/2027', '3/25/27'])[0]).toBe('2027-03-04');
    expect(dueDates(['04/04/2027', 'TBC'])).toEqual(['2027-04-04', null]);
  });

  test.each([
    [['03/04/2027', '2027-03-25']],
    [['03/04/2027', '25/03/2027', '03/25/2027']],
    [['03-04-27']],
  ])('%j is asked about', cells => {
    expect(column('Due date', cells)).toMatchObject({
      questions: [{ column: 1 }],
      entries: [],
    });
    expect(dueDates(cells, { answers: { 1: 'dayFirst' } })[0]).toBe(
      '2027-04-03',
    );
    expect(dueDates(cells, { answers: { 1: 'monthFirst' } })[0]).toBe(
      '2027-03-04',
    );
  });

  test.each([
    '31/02/2027',
    '25 Mar',
    'March 2027',
    'soon',
    '15',
    'not before 25/03/2027',
    '2101-01-01',
  ])('%s is listed', cell => {
    expect(column('Due date', ['2027-03-25', cell]).unreadable).toEqual({
      3: expect.stringContaining(`“${cell}” under “Due date”`),
    });
  });
});

describe('currencies', () => {
  test.each([
    ['Creditor,Balance\nA,$100\nB,200', '$'],
    ['Creditor,Balance\nA,100 dollars', 'dollars'],
    ['Creditor,Balance (GBP)\nA,100', 'GBP'],
    ['creditor,balance_usd\nA,100', 'USD'],
    ['Credor,Valor (R$)\nA,100', 'BRL'],
    ['Creditor,Balance,Currency\nA,100,CHF', 'CHF'],
    ['Acreedor,Saldo,Moneda\nA,100,Pesos', 'Pesos'],
    ['Amounts in USD\nCreditor,Balance\nA,100', 'USD'],
    ['Creditor,Balance\nA,100\nTotal,£100', '£'],
  ])('%j is refused, naming both', (text, found) => {
    const { refusal, entries } = previewText(text);
    expect(refusal).toContain(`in ${found}, and yours are in EUR`);
    expect(entries).toEqual([]);
  });

  test('ours may be written in any way, and a row in another is listed', () => {
    const { balances, unreadable } = previewText(
      'ALL DEBTS (Bob)\nCreditor,Balance,Currency\nA,1,eur\nB,2,€\nC,4,Euros\nD,8,USD',
    );
    expect(balances).toEqual([100, 200, 400]);
    expect(unreadable[6]).toMatch(/in USD, and your amounts are in EUR/);
  });
});
