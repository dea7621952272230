import { preview } from '../../../test/support/import';

const column = (heading, cells, options) =>
  preview(
    `Creditor;${heading}\n${cells.map((cell, at) => `Firm ${at};${cell}`).join('\n')}`,
    options,
  );
const dueDates = async (cells, options) =>
  (await column('Due date', cells, options)).debts.map(debt => debt.dueDate);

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
  ])('%j reads the same on any phone', async (cells, balances) => {
    for (const locale of ['en-US', 'de-DE']) {
      expect(await column('Balance', cells, { locale })).toMatchObject({
        balances,
        questions: [],
      });
    }
  });

  test.each([
    [['86.50', '1,0000'], 'unread'],
    [['86.50', '#REF!'], 'unread'],
    [['86.50', '1.23E+11'], 'unread'],
    [['86.50', '100-200'], 'unread'],
    [['86.50', '-20'], 'otherSign'],
    [['-86.50', '20', '-5'], 'otherSign'],
    [['€86.50', '$20'], 'otherCurrency'],
    [['86.50', '20 dollars'], 'otherCurrency'],
  ])('the second of %j goes to the notes', async (cells, problem) => {
    const { problems, debts } = await column('Balance', cells);
    expect(problems).toEqual({ 3: problem });
    expect(debts[1]).toMatchObject({
      confirmedBalance: null,
      reviewFlags: ['confirmedBalance'],
      notes: `Balance: ${cells[1]}`,
    });
  });

  test.each([
    ['1240.5678', 'EUR', 124057],
    ['41,66667', 'EUR', 4167],
    ['0.995', 'EUR', 100],
    ['1,240.50', 'JPY', 1241],
  ])('%s %s is rounded, and says so', async (cell, currency, balance) => {
    expect(await column('Balance', [cell], { currency })).toMatchObject({
      balances: [balance],
      problems: { 2: 'rounded' },
    });
  });

  test('2.300 beside 86.50 is asked about, with what each answer gives', async () => {
    expect((await column('Balance', ['86.50', '2.300'])).asked).toEqual([
      'Thousands: €2,300.00',
      'Decimals: €2.30',
    ]);
  });

  test('one answer serves every column', async () => {
    const text = 'Name;Balance;Original\nA;1.200;3.000';
    expect(
      await preview(text, { answers: { marks: 'thousands' } }),
    ).toMatchObject({
      questions: [{ about: 'marks' }],
      debts: [{ confirmedBalance: 120000, originalAmount: 300000 }],
    });
  });

  test('among savings, the user can say that the negatives are owed', async () => {
    const answers = { sign: 'negative' };
    expect(
      await column('Balance', ['900', '40', '-75'], { answers }),
    ).toMatchObject({
      asked: [
        'The positive ones: 3 debts · €940.00',
        'The negative ones: 3 debts · €75.00',
      ],
      balances: [null, null, 7500],
    });
  });

  test.each([
    ['EUR', 'en-US', 125000, 125],
    ['EUR', 'de-DE', 125000, 125],
    ['KWD', 'en-US', 1250000, 1250],
  ])(
    '1.250 alone is asked about, in %s on %s',
    async (currency, locale, thousands, decimals) => {
      const read = answer =>
        column('Balance', ['1.250', '0'], {
          currency,
          locale,
          answers: { marks: answer },
        });
      expect(await read()).toMatchObject({
        questions: [{ about: 'marks' }],
        rows: [],
      });
      expect((await read('thousands')).balances).toEqual([thousands, 0]);
      expect((await read('decimals')).balances).toEqual([decimals, 0]);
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
  ])('%s', async cell => {
    expect(await dueDates([cell])).toEqual(['2027-03-25']);
  });

  test('month names of each language', async () => {
    expect(
      await dueDates([
        '1º de enero de 2027',
        '2/dez/27',
        '3 Sept 99',
        'mar, 4 mayo 2027',
      ]),
    ).toEqual(['2027-01-01', '2027-12-02', '1999-09-03', '2027-05-04']);
  });

  test('one telling date settles its column', async () => {
    expect((await dueDates(['03/04/2027', '25/03/2027']))[0]).toBe(
      '2027-04-03',
    );
    expect((await dueDates(['03/04/2027', '3/25/27']))[0]).toBe('2027-03-04');
    expect(await dueDates(['04/04/2027', 'TBC'])).toEqual(['2027-04-04', null]);
  });

  test.each([
    [['03/04/2027', '2027-03-25']],
    [['03/04/2027', '25/03/2027', '03/25/2027']],
    [['03-04-27']],
  ])('%j is asked about', async cells => {
    expect(await column('Due date', cells)).toMatchObject({
      questions: [{ about: 'order' }],
      rows: [],
    });
    expect((await dueDates(cells, { answers: { order: 'dayFirst' } }))[0]).toBe(
      '2027-04-03',
    );
    expect(
      (await dueDates(cells, { answers: { order: 'monthFirst' } }))[0],
    ).toBe('2027-03-04');
  });

  test.each([
    '31/02/2027',
    '25 Mar',
    'March 2027',
    'soon',
    '15',
    'not before 25/03/2027',
    '2101-01-01',
  ])('%s goes to the notes', async cell => {
    const { debts } = await column('Due date', ['2027-03-25', cell]);
    expect(debts[1]).toMatchObject({
      dueDate: null,
      reviewFlags: ['dueDate'],
      notes: `Due date: ${cell}`,
    });
  });

  test.each([
    ['8', '2027-03-08', '2027-03-08', 8],
    ['7th of each month', '2027-12-08', '2028-01-07', 7],
    ['todo dia 31', '2027-02-01', '2027-02-28', 31],
    ['día 30', '2027-01-31', '2027-02-28', 30],
  ])(
    '%s, read on %s, is monthly from %s',
    async (cell, today, dueDate, dueDayOfMonth) => {
      expect((await column('Due date', [cell], { today })).debts).toMatchObject(
        [{ dueDate, dueDayOfMonth, repeat: 'monthly' }],
      );
    },
  );
});

describe('currencies', () => {
  test.each([
    ['Creditor,Balance\nA,$100\nB,200', '$'],
    ['Creditor,Balance\nA,100 dollars', 'dollars'],
    ['Creditor,Balance (GBP)\nA,100', 'GBP'],
    ['creditor,balance_usd\nA,100', 'USD'],
    ['Credor,Valor (R$)\nA,100', 'R$'],
    ['Creditor,Balance,Currency\nA,100,CHF', 'CHF'],
    ['Acreedor,Saldo,Moneda\nA,100,Pesos', 'Pesos'],
    ['Amounts in USD\nCreditor,Balance\nA,100', 'USD'],
    ['Creditor,Balance\nA,100\nTotal,£100', '£'],
  ])('%j is refused, naming both', async (text, found) => {
    const { refusal, rows } = await preview(text);
    expect(refusal).toContain(`in ${found}, and yours are in EUR`);
    expect(rows).toEqual([]);
  });

  test('ours may be written in any way, and an amount in another goes to the notes', async () => {
    const { balances, debts } = await preview(
      'ALL DEBTS (Bob)\nCreditor,Balance,Currency\nA,1,eur\nB,2,€\nC,4,Euros\nD,8,USD',
    );
    expect(balances).toEqual([100, 200, 400, null]);
    expect(debts[3].notes).toBe('Balance: 8 · USD');
  });
});
