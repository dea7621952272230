// A made-up person's first two months, dated from `now`. They dispute part of an energy bill, pay
// a dentist by agreement and their rent arrears weekly, have paused a card after a hostile call,
// and await an answer about a debt that they do not recognise. One small debt is settled.
import { insertAll } from '@/domain/safety/backup/replacement';
import {
  atHour,
  dayInMonth,
  dayOf,
  partsOf,
  plusDays,
  type Instant,
} from '@/domain/time/days';
import { BLANK_DEBT, newDebt } from '@/domain/records/debtState';
import {
  BLANK_CONTACT,
  type Change,
  type Contact,
  type Debt,
  type Evidence,
  type Minor,
  type UsualCost,
} from '@/domain/records';
import { planLinesOf, type BudgetLine } from '@/domain/plan/budget';
import { contactFactsOf } from '@/domain/contacts/facts';
import { madeUpDecision } from './decision';
import { ledgerIn } from './ledger';
import { emptyRecord } from './record';

const MINUTE = 60_000;

export function sampleRecord(now: Instant): Change[] {
  const record = emptyRecord(now, 55);
  const ledger = ledgerIn(record);
  const day = (offset: number) => plusDays(dayOf(now), offset);
  const at = (offset: number, hour = 18) =>
    atHour(day(offset), hour) + 40 * MINUTE;
  let serial = 0;
  const entryOf = ({ id }: Debt) => ({ id: `sample-${++serial}`, debtId: id });

  function debt(id: string, offset: number, fields: Partial<Debt>) {
    const row = newDebt(id, { ...BLANK_DEBT, ...fields }, at(offset));
    record.debts.push(row);
    ledger.open(row, () => entryOf(row).id);
    return row;
  }
  function contact(of: Debt, offset: number, fields: Partial<Contact>) {
    record.contacts.push({
      ...BLANK_CONTACT,
      ...entryOf(of),
      at: at(offset),
      tone: 'neutral',
      pressure: 1,
      ...fields,
    });
  }
  function evidence(
    of: Debt,
    offset: number,
    fields: Pick<Evidence, 'type' | 'title' | 'body'>,
  ) {
    record.evidence.push({
      ...entryOf(of),
      ...fields,
      number: ++of.lastEvidenceNumber,
      datedOn: day(offset),
      createdAt: at(offset),
    });
  }
  const fact = (of: Debt, offset: number, amount: Minor, note = '') => ({
    ...entryOf(of),
    amount,
    note,
    createdAt: at(offset, 20),
  });

  const alder = debt('alder', -15, {
    creditor: 'Alder Energy',
    reference: 'AE-40418-22',
    priority: true,
    receivedDate: day(-58),
    dueDate: day(17),
    originalAmount: 148000,
    confirmedBalance: 124050,
    disputedAmount: 50000,
    desiredMinPayment: 6000,
    reviewFlags: ['dueDate', 'originalAmount'],
    notes: 'The bill uses an estimated reading from before I moved in.',
  });
  contact(alder, -16, { channel: 'letter' });
  contact(alder, -1, {
    person: 'Billing team',
    amountMentioned: 145000,
    tone: 'insistent',
    confirmedResponse: 'I asked for it in writing',
    pressure: 4,
  });
  evidence(alder, -15, {
    type: 'statement',
    title: 'Latest statement',
    body: 'Shows $1,240.50, of which $500.00 is for the estimated period.',
  });

  const harbor = debt('harbor', -40, {
    creditor: 'Harbor Dental',
    receivedDate: day(-44),
    originalAmount: 13600,
    confirmedBalance: 13600,
  });
  contact(harbor, -36, {
    channel: 'inPerson',
    person: 'Mara at reception',
    tone: 'calm',
    confirmedResponse: 'We agreed on $25 a month',
    pressure: 0,
  });
  evidence(harbor, -36, {
    type: 'contract',
    title: 'Payment agreement',
    body: '$25 a month, with no interest or fees.',
  });
  // Two months before the date that is due.
  const [, , dayOfMonth] = partsOf(day(25));
  ledger.agree(fact(harbor, -36, 2500), dayInMonth(day(25), -2, dayOfMonth), {
    dayOfMonth,
    total: 13600,
    evidenceId: record.evidence.at(-1)?.id,
  });
  ledger.pay(fact(harbor, -34, 2500, 'Bank transfer'));
  ledger.pay(fact(harbor, -6, 2500, 'Bank transfer'));

  const pine = debt('pine', -50, {
    creditor: 'Pine Lettings',
    reference: 'Flat 3B',
    priority: true,
    receivedDate: day(-52),
    dueDate: day(-17),
    repeat: 'weekly',
    originalAmount: 245000,
    confirmedBalance: 245000,
    desiredMinPayment: 2000,
  });
  contact(pine, -24, { channel: 'message', person: 'Mr Okafor', tone: 'calm' });
  evidence(pine, -48, {
    type: 'calculation',
    title: 'Missed rent',
    body: 'Two months at $1,225.',
  });
  ledger.pay(fact(pine, -24, 9000));
  for (const offset of [-17, -10, -3]) {
    ledger.pay(fact(pine, offset, 2000), pine.scheduleNumber);
  }

  const orbit = debt('orbit', -30, {
    creditor: 'Orbit Card',
    confirmedBalance: 96500,
    desiredMinPayment: 4000,
    pausedUntil: day(12),
  });
  contact(orbit, -2, {
    amountMentioned: 100000,
    tone: 'hostile',
    theirWords: 'Pay today or we visit',
    confirmedResponse: 'I said that I would not agree to anything on the call',
    pressure: 5,
  });
  ledger.credit(fact(orbit, -26, 8000, 'Refund for a returned kettle'));
  ledger.charge(fact(orbit, -21, 3500, 'Late fee'), false);
  ledger.state(fact(orbit, -16, 100000));

  const northgate = debt('northgate', -47, {
    creditor: 'Northgate Recovery',
    collector: 'Kestrel Collections',
    reference: 'KC-20931',
    phone: '555 0187',
    receivedDate: day(-48),
    confirmedBalance: 110000,
    reviewFlags: ['confirmedBalance'],
    notes: 'I do not recognise this. It may be an old phone contract.',
  });
  contact(northgate, -48, {
    channel: 'letter',
    amountMentioned: 110000,
    tone: 'insistent',
    pressure: 3,
    theirWords: 'Pay in full within 14 days',
  });
  const nobodySpoke = { tone: null, pressure: null };
  evidence(northgate, -39, {
    type: 'letter',
    title: 'My letter to Heron Agency',
    body: 'Sent by recorded post. The slip is in the blue folder.',
  });
  contact(northgate, -39, {
    ...nobodySpoke,
    direction: 'sent',
    channel: 'letter',
    confirmedResponse: 'I dispute this. Please send me a copy of the contract.',
    respondBy: day(-34),
    checkOn: day(-9),
    evidenceId: record.evidence.at(-1)?.id,
  });
  record.collectors.push({
    ...entryOf(northgate),
    name: 'Heron Agency',
    reference: 'HA-7741',
    phone: '555 0142',
    since: day(-48),
    until: day(-18),
  });
  for (const hour of [7, 13, 20]) {
    contact(northgate, -12, {
      ...nobodySpoke,
      missed: true,
      at: at(-12, hour),
    });
  }
  contact(northgate, -10, {
    person: 'Desk 4',
    tone: 'insistent',
    pressure: 3,
    theirWords: 'We have no letter from you',
    confirmedResponse: 'I wrote to Heron Agency, and kept a copy',
  });
  // No other debt has a wait or an earlier collector.
  Object.assign(northgate, contactFactsOf(record.contacts, record.collectors));

  const library = debt('library', -54, {
    creditor: 'City Library',
    originalAmount: 1850,
    confirmedBalance: 1850,
    settled: true,
    settledOn: day(-45),
  });
  ledger.pay(fact(library, -45, 1850, 'Paid at the desk'));

  const [settings] = record.settings;
  record.decisions.push(
    madeUpDecision(settings, {
      ...entryOf(harbor),
      createdAt: at(-10),
      proposedAmount: 2500,
      payable: 11100,
      dueDate: dayInMonth(day(25), -1, dayOfMonth),
      fromHousing: false,
    }),
    madeUpDecision(settings, {
      ...entryOf(pine),
      createdAt: at(-2),
      proposedAmount: 40000,
      payable: 230000,
      dueDate: day(4),
      fromHousing: true,
    }),
    madeUpDecision(settings, {
      ...entryOf(alder),
      createdAt: at(-8),
      proposedAmount: 10000,
      payable: 74050,
      disputed: 50000,
      dueDate: day(17),
      fromHousing: true,
    }),
  );

  record.rules.push({
    id: 'sample-rule',
    kind: 'custom',
    text: 'Talk to my sister before paying more than $200',
    enabled: true,
    createdAt: at(-30),
  });
  const line = (amount: Minor, usual: UsualCost | null = null): BudgetLine => ({
    label: '',
    usual,
    amount,
    period: 'monthly',
  });
  record.planLines = planLinesOf(
    {
      income: [line(215000)],
      cost: [
        line(122500, 'housing'),
        line(16500, 'bills'),
        line(38000, 'food'),
        line(9000, 'travel'),
      ],
    },
    () => `sample-${++serial}`,
  );
  ledger.close();
  return insertAll(record);
}
