import { previewText } from '../../../test/support/import';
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
    'Creditor;Due;Due date;Payment date;Due day',
    'A;15;28;1st;3',
    'creditor - - - -',
  ],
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
    'creditor balance - -',
  ],
])('%s', (header, row, expected) => {
  const { headings, columns } = previewText(`${header}\n${row}`).sheet;
  const fields = headings.map((_heading, at) => fieldAt(columns, at) ?? '-');
  expect(fields.map(field => SHORT[field] ?? field).join(' ')).toBe(expected);
});
