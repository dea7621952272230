// The sample record, and one debt that is as hard to lay out as the limits allow.
import { readFileSync } from 'node:fs';
import { sampleRecord } from '../../../../dev/sample/sampleRecord';
import { insert } from '../../../../src/domain/records';
import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  NOW,
  evidenceWithFiles,
  insertsOf,
  withOpenings,
} from '../../../support/records';

const DAY = 86_400_000;
const MOST = 999_999_999_999;

export const LONG_NAME =
  'Consolidated Metropolitan Water and Wastewater Management Services of Westbourne';
/** Twelve digits, as they can be typed in any locale. */
export const HUGE = '9999999999.99';
export const PHOTO = 'android/app/src/main/ic_launcher-playstore.png';

const debt = aDebt({
  id: 'long',
  creditor: LONG_NAME,
  collector: 'Westbourne Collections and Recoveries',
  reference: 'CMW-2027-0048-1190-3321',
  priority: true,
  originalAmount: MOST,
  confirmedBalance: 888_888_888_888,
  disputedAmount: 444_444_444_444,
  desiredMinPayment: 200_000_000_000,
  receivedDate: '2026-11-30',
  dueDate: '2027-03-04',
  respondBy: '2027-03-18',
  repeat: 'monthly',
  reviewFlags: ['originalAmount'],
});

export const FULL = {
  photos: { 'letter.png': readFileSync(PHOTO) },
  record: [
    ...sampleRecord(NOW),
    ...insertsOf(
      withOpenings({
        debts: [debt],
        payments: [
          aPayment(debt, { amount: 111_111_111_111, note: 'Bank transfer' }),
        ],
      }),
    ),
    ...[5, 3, 1, 0].map((pressure, index) =>
      insert(
        'contacts',
        aContact(debt, {
          at: NOW - (1 + 9 * index) * DAY,
          pressure,
          tone: index === 0 ? 'hostile' : 'neutral',
          amountMentioned: index === 0 ? MOST : null,
          confirmedResponse: index === 0 ? 'I asked for it in writing' : '',
        }),
      ),
    ),
    ...insertsOf(
      evidenceWithFiles(debt, ['letter.png'], { title: 'Scanned letter' }),
    ),
    ...insertsOf(evidenceWithFiles(debt, ['lost.png'], { title: 'Lost scan' })),
    insert(
      'decisions',
      aDecision(debt, { proposedAmount: MOST, availableFunds: MOST }),
    ),
  ],
};
