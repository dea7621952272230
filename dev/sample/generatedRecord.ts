import { insertAll } from '@/domain/safety/backup/replacement';
import { dayOf, plusDays, type Instant } from '@/domain/time/days';
import { newDebt } from '@/domain/records/debtState';
import {
  BLANK_CONTACT,
  CHANNELS,
  EVIDENCE_TYPES,
  REPEATS,
  REVIEW_FIELDS,
  TONES,
  type Change,
  type Debt,
} from '@/domain/records';
import { contactFactsOf } from '@/domain/contacts/facts';
import { madeUpDecision } from './decision';
import { ledgerIn } from './ledger';
import { emptyRecord } from './record';
import * as words from './words';

interface Size {
  seed: number;
  debts: number;
  /** Contacts, evidence, decisions and ledger entries, spread evenly over the debts. Opening entries come on top. */
  entries: number;
  now: Instant;
}

const DAY = 86_400_000;
const DAYS_KEPT = 730;

/** Park and Miller's generator: fractions from 0 to 1 that depend only on the seed. */
function seeded(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

/** A record of any size. The same arguments give the same record. */
export function generatedRecord({ seed, debts, entries, now }: Size): Change[] {
  const record = emptyRecord(now, DAYS_KEPT);
  const ledger = ledgerIn(record);
  const today = dayOf(now);

  const random = seeded(seed);
  const between = (low: number, high: number) =>
    low + Math.floor(random() * (high - low + 1));
  const chance = (share: number) => random() < share;
  const oneOf = <T>(choices: readonly T[]) =>
    choices[between(0, choices.length - 1)];
  const amount = () => Math.round(10 ** (3.3 + random() * 2.9));
  const prose = (most: number) =>
    Array.from({ length: between(0, most) }, () => oneOf(words.SENTENCES)).join(
      ' ',
    );
  const id = () =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      between(0, 15).toString(16),
    );

  function makeDebt(): Debt {
    const createdAt = now - between(DAY, DAYS_KEPT * DAY);
    const original = amount();
    const balance = between(Math.ceil(original / 3), original);
    const debt = newDebt(
      id(),
      {
        creditor: `${oneOf(words.NAMES)} ${oneOf(words.TRADES)}`,
        receivedDate: chance(0.8)
          ? plusDays(dayOf(createdAt), -between(20, 90))
          : null,
        dueDate: chance(0.85) ? plusDays(today, between(-20, 180)) : null,
        originalAmount: chance(0.8) ? original : null,
        confirmedBalance: chance(0.9) ? balance : null,
        disputedAmount: chance(0.2) ? between(1, balance) : 0,
        desiredMinPayment: chance(0.6) ? Math.ceil(balance / 2400) * 100 : null,
        notes: prose(3),
        reviewFlags: REVIEW_FIELDS.filter(() => chance(0.06)),
        repeat: oneOf(REPEATS),
        collector: chance(0.3) ? oneOf(words.COLLECTORS) : '',
        reference: chance(0.7) ? `${between(10, 99)}-${between(1e5, 1e6)}` : '',
        phone: '',
        priority: chance(0.15),
        respondBy: chance(0.05) ? plusDays(today, between(1, 30)) : null,
      },
      createdAt,
    );
    return {
      ...debt,
      repeat: debt.dueDate ? debt.repeat : 'none',
      settled: chance(0.1),
      pausedUntil: chance(0.08) ? plusDays(today, between(1, 14)) : null,
    };
  }

  function addEntry(debt: Debt) {
    const entry = { id: id(), debtId: debt.id };
    const createdAt = between(debt.createdAt, now);
    const kind = random();
    const fact = (share: number) => ({
      ...entry,
      createdAt,
      note: prose(1),
      amount: Math.ceil((debt.confirmedBalance ?? amount()) * share),
    });
    if (kind < 0.5) {
      record.contacts.push({
        ...BLANK_CONTACT,
        ...entry,
        at: createdAt,
        channel: oneOf(CHANNELS),
        person: chance(0.7) ? oneOf(words.PEOPLE) : '',
        amountMentioned: chance(0.5) ? amount() : null,
        tone: oneOf(TONES),
        confirmedResponse: prose(2),
        pressure: between(0, 5),
      });
    } else if (kind < 0.7) {
      record.evidence.push({
        ...entry,
        number: ++debt.lastEvidenceNumber,
        type: oneOf(EVIDENCE_TYPES),
        datedOn: dayOf(createdAt),
        title: oneOf(words.TITLES),
        body: prose(8),
        createdAt,
      });
    } else if (kind < 0.84) {
      ledger.pay(fact(0.05));
    } else if (kind < 0.86) {
      ledger.charge(fact(0.02), chance(0.3));
    } else if (kind < 0.87) {
      ledger.credit(fact(0.02));
    } else if (kind < 0.885) {
      ledger.agree(fact(0.05), plusDays(today, between(-20, 30)), {
        count: 12,
      });
    } else if (kind < 0.97) {
      const payable = debt.confirmedBalance ?? amount();
      record.decisions.push(
        madeUpDecision(record.settings[0], {
          ...entry,
          createdAt,
          proposedAmount: between(1, payable),
          payable,
          dueDate: plusDays(dayOf(createdAt), between(3, 40)),
          fromHousing: chance(0.3),
        }),
      );
    } else {
      ledger.state(fact(0.9));
    }
  }

  function changeHands(debt: Debt) {
    record.collectors.push({
      id: id(),
      debtId: debt.id,
      name: oneOf(words.COLLECTORS),
      reference: `${between(1e5, 1e6)}`,
      phone: '',
      since: null,
      until: dayOf(between(debt.createdAt, now)),
    });
    const own = record.collectors.filter(({ debtId }) => debtId === debt.id);
    Object.assign(debt, contactFactsOf([], own));
  }

  record.debts = Array.from({ length: debts }, makeDebt);
  record.debts.forEach(debt => ledger.open(debt, id));
  for (let index = 0; index < entries; index++) {
    const add = index % 101 === 100 ? changeHands : addEntry;
    add(record.debts[index % debts]);
  }
  ledger.close();
  return insertAll(record);
}
