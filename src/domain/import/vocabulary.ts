// The words of headings in English, Spanish and Portuguese, without accents.
import type { Field } from './fields';

/** Each meaning, then the other words for it. */
export const WORDS: Record<string, string> = {
  creditor:
    'creditors lender lenders payee acreedor acreedora acreedores prestamista credor credora credores',
  company:
    'bank provider supplier vendor institution issuer servicer biller merchant organisation organization business empresa compania entidad banco proveedor institucion emisor companhia entidade fornecedor instituicao',
  who: 'whom person quien persona quem pessoa',
  name: 'names nickname title label nombre nome',
  account:
    'accounts acct acc card cards loan loans bill bills item cuenta cuentas tarjeta tarjetas prestamo prestamos conta contas cartao cartoes emprestimo emprestimos',
  debt: 'debts liability liabilities deuda deudas adeudo divida dividas debito debitos',
  balance: 'balances bal saldo saldos',
  owed: 'owe owing outstanding remaining unpaid left payable pendiente restante adeudado adeudada debido debo debe deudor insoluto devedor devido devo pendente aberto falta',
  current:
    'curr cur now today latest new confirmed actual hoy confirmado atual atualizado hoje',
  amount:
    'amounts amt value sum much importe monto cantidad valor cuanto montante quantia quanto',
  total: 'totals totales totais',
  principal: 'capital',
  original:
    'orig initial starting start opening beginning borrowed inicial prestado emprestado contratado',
  disputed:
    'dispute contested disputa disputado disputada impugnado contestado contestada',
  minimum: 'min minimums minimo minima',
  monthly: 'mo pcm mensual mensal',
  payment:
    'payments pmt pymt repayment instalment installment emi cuota mensualidad pagamento parcela prestacao mensalidade',
  pay: 'pagar',
  // A payment in Spanish, but what has been paid in Portuguese.
  pago: '',
  date: 'dates dt when fecha data',
  due: 'deadline vencimiento vence vto venc vencimento vcto prazo',
  by: 'before antes hasta ate',
  next: 'proximo proxima siguiente',
  limit: 'limite',
  received:
    'issued issue incurred opened recibido recibida recepcion emision recebido recebida recebimento rececao recepcao emissao',
  respond: 'reply response responder respuesta resposta',
  collector:
    'collectors collecting collection collections agency dca cobrador cobra cobro cobros cobranza recobro cobranca',
  reference: 'ref referencia expediente contrato agreement',
  number: 'no num nr numero nro n',
  id: '',
  invoice: 'case factura fatura',
  notes:
    'note comment comments remarks remark memo nota notas comentario comentarios observacion observaciones observacao observacoes obs anotacoes',
  description:
    'desc details detail descripcion concepto detalle detalles descricao detalhe detalhes',
  currency: 'ccy moneda divisa moeda',
  // A heading with one of these is about something else, whatever its other words.
  unrelated:
    'apr apy interest rate percent percentage pct ratio fee fees charge charges penalty last previous prior prev past overdue arrears paid repaid promo promotional transfer available savings income extra average avg projected target goal after end change day days month months term type category status phone email address website ' +
    'interes intereses tasa tae tin porcentaje comision ultimo ultima anterior pagado pagada abonado vencido disponible dia dias mes meses cuotas pagos plazo tipo estado telefono direccion ' +
    'juro juros taxa taeg cet multa paga pagas atraso disponivel parcelas prestacoes situacao telefone endereco',
};

/** Of these words for "owed", each means what is left after payments. */
export const LEFT_TO_PAY =
  'outstanding remaining unpaid left still pendiente restante insoluto pendente aberto falta';

/** Words that add nothing to a heading. */
export const FILLERS =
  'the of my i is still in on to for per or and as at how s desired portion credit financial code ' +
  'de del la el a al en mi mis le y o deseado parte credito financiera da do em ao e meu minha minhas desejado financeira';

/**
 * The meanings that make a heading for each field, best first and in any word order.
 * The cells decide about one that is listed twice, such as "Debt" or "Due".
 */
export const HEADINGS: Partial<Record<Field, string>> = {
  creditor:
    'creditor, creditor name, creditor company, creditor who, creditor account, creditor debt, creditor account name, creditor debt name, creditor description, creditor company name, current creditor, original creditor, who owed, company owed, company, company name, company who, company who name, who pay, debt name, account name, name, who, account company, debt account, debt, account, description, debt description',
  dueDate:
    'due date, payment due date, next due date, next payment due date, next payment date, next due, due by, pay by, pay by date, date limit, payment date limit, due, next payment due, payment due, next payment, payment date, pay date, account due date',
  confirmedBalance:
    'current balance, current balance owed, balance owed, current amount owed, balance, total balance, amount owed, total owed, total amount owed, total balance owed, balance due, current account balance, account balance, debt balance, account balance owed, account amount owed, balance pay, owed pay, amount owed pay, current debt, debt owed, current owed, owed, current amount, current debt amount, debt amount, total debt, total debt amount, principal owed, principal balance, current principal, total due, total amount due, amount due, amount pay, total pay, pay, amount, total amount, debt, total, due',
  desiredMinPayment:
    'minimum payment, minimum monthly payment, minimum payment amount, minimum monthly payment amount, minimum monthly amount, minimum payment due, minimum amount due, minimum due, minimum pay, minimum monthly, minimum amount, minimum, monthly payment, monthly payment amount, current monthly payment, monthly amount, payment amount, payment, monthly, next payment amount, payment due, next payment',
  originalAmount:
    'original amount, original balance, original debt, original debt amount, original account amount, original amount owed, original principal, original total, original, account amount, principal, principal amount, total amount',
  disputedAmount: 'disputed amount, disputed balance, disputed',
  receivedDate: 'received date, received, invoice date',
  respondBy:
    'respond by, respond by date, respond due, respond due date, respond date limit',
  collector:
    'collector, who collector, debt collector, collector name, collector company',
  reference:
    'reference, reference number, account reference, account reference number, reference id, account number, account id, invoice number, account',
  notes: 'notes, description, debt description',
  currency: 'currency',
};
