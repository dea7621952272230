// The words of people's own lists, in English, Spanish and Portuguese.
import type { Field } from './fields';

/** Each meaning, then the other words for it. */
export const WORDS: Record<string, string> = {
  creditor:
    'creditors lender lenders payee acreedor acreedora acreedores prestamista credor credora credores',
  company:
    'bank provider supplier vendor institution issuer servicer biller merchant organisation organization business entity empresa compania entidad banco proveedor institucion emisor companhia entidade fornecedor instituicao',
  who: 'whom person quien persona quem pessoa',
  name: 'names nickname title label nombre nome',
  account:
    'accounts acct acc card cards loan loans bill bills item cuenta cuentas tarjeta tarjetas prestamo prestamos conta contas cartao cartoes emprestimo emprestimos',
  debt: 'debts liability liabilities deuda deudas adeudo divida dividas debito debitos',
  balance: 'balances bal saldo saldos',
  owed: 'owe owing outstanding remaining unpaid left payable pendiente restante adeudado adeudada debido debo debe deudor insoluto devedor devido devo pendente aberto falta',
  current:
    'curr cur now today latest new confirmed ending closing actual hoy confirmado atual atualizado hoje',
  amount:
    'amounts amt value sum much importe monto cantidad valor cuanto montante quantia quanto',
  total: 'totals totales totais subtotal subtotals suma soma somatorio',
  principal: 'capital',
  original:
    'orig org initial starting start opening beginning borrowed inicial prestado emprestado contratado',
  disputed:
    'dispute contested disputa disputado disputada impugnado contestado contestada',
  minimum: 'min minimums minimo minima',
  monthly: 'mo pcm mensual mensal',
  payment:
    'payments pmt pymt repayment instalment installment emi cuota mensualidad pagamento parcela prestacao mensalidade',
  pay: 'pagar',
  paid: 'repaid pagado pagada abonado abonos abono amortizado paga',
  pago: '',
  payoff: 'settlement',
  date: 'dates dt when fecha data',
  day: 'dia',
  month: 'mes period periodo',
  updated: 'update checked snapshot actualizado actualizacion atualizacao',
  last: 'ultimo ultima',
  due: 'vencimiento vence vto venc vencimento vcto',
  deadline: 'plazo prazo',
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
  phone: 'telephone tel telefono telefone',
  currency: 'ccy moneda divisa moeda',
  // A heading with one of these is about something else, whatever its other words.
  unrelated:
    'apr apy interest rate percent percentage pct ratio fee fees charge charges penalty previous prior prev past overdue arrears this year ytd priority order rank score promo promotional transfer available savings income extra average avg projected target goal after end change days months years term type category status email address website ' +
    'interes intereses tasa tae tin porcentaje comision anterior vencido disponible dias meses cuotas pagos corte prioridad tipo estado direccion ' +
    'juro juros taxa taeg cet multa pagas fechamento prioridade atraso disponivel parcelas prestacoes situacao endereco',
};

/** Of the words for "owed", these mean what is left after payments. */
export const LEFT_TO_PAY =
  /outstanding|remaining|unpaid|left|still|pendi?ente|restante|insoluto|aberto|falta/i;

/** In the name of a sheet, or of a part of a list. */
export const ABOUT_DEBTS =
  /\b(debts?|loans|cards|creditors|liabilities|owed?|deudas?|pr[eé]stamos|tarjetas|d[ií]vidas?|empr[eé]stimos|cart[oõ]es)\b/i;

/** The name of a line in the budget under a list. */
export const BUDGET =
  /^(monthly |net |total )*(income|salary|wages|budget|left ?over|extra|snowball|payments?|average|last updated|ingresos?|sueldo|promedio|renda|salario)( (payment|amount|mensual|mensal))?\W*$/;

export const TOTAL =
  /\b((sub)?tota(l|ls|les|is)|sum|suma|soma|somat[oó]rio|overall|all debts)\b/i;
export const YES = /^(y|yes|true|x|s[ií]|sim|✓|✔)$/i;
export const PAID = /^(paid|pagad[oa]|pag[oa])\W*$/i;
export const PAID_OFF =
  /^(fully paid|paid[ _-]?(off|in full)|repaid|settled|cleared|(saldad|liquidad|quitad)[oa])\W*$/i;

/** Words that add nothing to a heading. */
export const FILLERS =
  'the of my i is still in on to for per or and as at how s desired portion credit financial code line so far already sub grand overall all ' +
  'de del la el a al en mi mis le y o deseado parte credito financiera da do em ao e meu minha minhas desejado financeira gran general geral ya ja';

/**
 * The meanings that make a heading for each field, best first and in any word order.
 * The cells decide about one that is listed twice, such as "Debt" or "Due".
 */
export const HEADINGS: Partial<Record<Field, string>> = {
  creditor:
    'creditor, creditor name, creditor company, creditor who, creditor account, creditor debt, creditor account name, creditor debt name, creditor description, creditor company name, current creditor, original creditor, who owed, company owed, company, company name, company who, company who name, who pay, debt name, account name, name, who, account company, debt account, debt, account, description, debt description',
  dueDate:
    'due date, payment due date, next due date, next payment due date, next payment date, next due, due by, pay by, pay by date, date limit, payment date limit, due, next payment due, payment due, next payment, payment date, pay date, account due date, deadline, deadline date, payment deadline, due day, payment due day, due day month, due date day month, due date day, monthly due date, payment day, pay day, day month, day',
  confirmedBalance:
    'current balance, current balance owed, balance owed, current amount owed, balance, total balance, amount owed, total owed, total amount owed, total balance owed, balance due, current account balance, account balance, debt balance, account balance owed, account amount owed, balance pay, owed pay, amount owed pay, current debt, debt owed, current owed, owed, current amount, current debt amount, debt amount, total debt, total debt amount, principal owed, principal balance, current principal, total due, total amount due, amount due, amount pay, total pay, pay, amount, total amount, debt, total, due, payoff balance, payoff amount, principal, principal amount, account amount',
  desiredMinPayment:
    'minimum payment, minimum monthly payment, minimum payment amount, minimum monthly payment amount, minimum monthly amount, minimum payment due, minimum amount due, minimum due, minimum pay, minimum monthly, minimum amount, minimum, monthly payment, monthly payment amount, current monthly payment, monthly amount, payment amount, payment, monthly, next payment amount, payment due, next payment',
  originalAmount:
    'original amount, original balance, original debt, original debt amount, original account amount, original amount owed, original principal, original total, original, account amount, principal, principal amount, total amount',
  totalPaid:
    'total paid, total amount paid, amount paid, paid, amount paid date, paid date',
  asOf: 'balance date, current date, last updated, updated, updated date, last updated date, date, month',
  disputedAmount: 'disputed amount, disputed balance, disputed',
  receivedDate: 'received date, received, invoice date',
  respondBy:
    'respond by, respond by date, respond due, respond due date, respond date limit',
  collector:
    'collector, who collector, debt collector, collector name, collector company',
  reference:
    'reference, reference number, account reference, account reference number, reference id, account number, account id, invoice number, account',
  notes: 'notes, description, debt description',
  phone: 'phone, phone number',
  currency: 'currency',
};
