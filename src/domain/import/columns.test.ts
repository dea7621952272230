import { preview } from '../../../test/support/import';
import { fieldAt } from './fields';

const SHORT = {
  confirmedBalance: 'balance',
  desiredMinPayment: 'minimum',
  originalAmount: 'original',
  dueDate: 'due',
};

test.each([
  [
    'Owed to;Outstanding;Min. payment;Next payment date',
    'A;100;5;2027-03-25',
    'creditor balance minimum due',
  ],
  [
    'debt_name;original_balance;current_balance;duedate',
    'A;200;100;2027-03-25',
    'creditor original balance due',
  ],
  [
    'name;origBalance;currBalance;extraPayment',
    'A;200;100;50',
    'creditor original balance -',
  ],
  ['Name;Lender;Amount;Balance (€)', 'Sam;A;50;100', '- creditor - balance'],
  [
    'Company;Account;Balance USD;Balance EUR',
    'A;4401;110;100',
    'creditor reference - balance',
  ],
  [
    'Account;Account no.;Balance as of 1 March',
    'A;4401;100',
    'creditor reference balance',
  ],
  ['Debt;Due;Payment per month', 'A;100.00;5', 'creditor balance minimum'],
  ['Who;Debt;Next payment', 'A;100;25/03/2027', 'creditor balance due'],
  [
    'Card;APR;Interest owed;Credit limit;Last payment;Last payment date;% of balance',
    'A;19.9;40;900;50;2027-03-01;45',
    'creditor - - - - - -',
  ],
  [
    'Creditor;Balance;Due;Pay-off date;Months left',
    'A;100;15;2029-02-15;24',
    'creditor balance due - -',
  ],
  [
    'Summary;Principal;Rate;Minimum',
    'A;100;7.5;5',
    'creditor balance - minimum',
  ],
  [
    'Credor;Valor total;Valor pago;Prazo;Parcelas pagas',
    'A;900;300;12;4',
    'creditor original totalPaid - -',
  ],
  [
    'Tarjeta;Deuda;Día de corte;Día de pago',
    'A;900;3;23',
    'creditor balance - due',
  ],
  ['Name;Amount;Paid;Paid this month', 'A;900;1;50', 'creditor balance - -'],
  ['Creditor;Balance;Disputed', 'A;100;yes', 'creditor balance -'],
  [
    'Acreedor;Monto total;Monto restante;Último pago;Fecha límite de pago',
    'A;200;100;50;25/03/2027',
    'creditor original balance - due',
  ],
  [
    'Entidad;Límite de crédito;Saldo pendiente;Pago mínimo;Observaciones',
    'A;900;100;5;x',
    'creditor - balance minimum notes',
  ],
  [
    'Credor;Valor pago;Saldo devedor;Parcela;Juros;Vencimento;Obs.',
    'A;50;100;5;2;25/03/2027;x',
    'creditor - balance minimum - due notes',
  ],
  [
    'Nome;Valor da dívida;Parcela;Vencimento',
    'A;100;3/12;dia 10',
    'creditor balance - due',
  ],
])('%s', async (header, row, expected) => {
  const { names, columns } = await preview(`${header}\n${row}`);
  const fields = names.map((_name, at) => fieldAt(columns, at) ?? '-');
  expect(fields.map(field => SHORT[field] ?? field).join(' ')).toBe(expected);
});

test.each([
  'Total owed,Paid so far,Remaining',
  'Amount owed,Amount paid,Balance',
  'Owed,Paid,Outstanding',
  'Original amount,Amount paid,Amount owed',
  'Debt,Paid,Still owe',
  'Monto adeudado,Abonado,Saldo',
  'Starting balance,Paid to date,APR',
  'Deuda total,Pagado,Cuota',
])('under %s, the balance is what is left', async headings => {
  const { balances } = await preview(`Creditor,${headings}\nAlder,500,450,50`);
  expect(balances).toEqual([5000]);
});

test.each([
  ['Jan balance,Feb balance', 'Jan balance', 'Feb balance: 1 debt · €450.00'],
  ['Jan,Feb', 'Jan', 'Feb: 1 debt · €450.00'],
  ['2027-01-01,2027-02-01', '2027-01-01', '2027-02-01: 1 debt · €450.00'],
  ['Owed,Paid', 'Owed', 'Owed less Paid: 1 debt · €50.00'],
])('under %s, the balance is asked for', async (headings, first, second) => {
  const { asked, rows } = await preview(`Creditor,${headings}\nAlder,500,450`);
  expect(asked.slice(0, 2)).toEqual([`${first}: 1 debt · €500.00`, second]);
  expect(rows).toEqual([]);
});

test('a balance is not worked out from an amount paid that is unread or too large', async () => {
  const { debts } = await preview(
    'Name,Total,Paid\nA,500,half\nB,70,80\nC,90,',
  );
  expect(debts).toMatchObject([
    {
      confirmedBalance: null,
      reviewFlags: ['confirmedBalance'],
      notes: 'Paid: half',
    },
    { confirmedBalance: 0, reviewFlags: ['confirmedBalance'] },
    { confirmedBalance: 9000, reviewFlags: [] },
  ]);
});
