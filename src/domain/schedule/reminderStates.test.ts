import { aDebt, NOW } from '../../../test/support/records';
import { reminderTime } from './reminders';
import { reminderStates } from './reminderStates';

const debt = aDebt({ dueDate: '2027-03-25' });
const fireAt = reminderTime(debt.dueDate, 2);
const own = { debtId: debt.id, kind: 'due', fireAt };
const others = (count, at) =>
  Array(count).fill({ debtId: 'other', kind: 'due', fireAt: at });

test.each([
  ['set', 'when it is stored', [own], NOW],
  ['passed', 'from its very moment', [own], fireAt],
  ['missing', 'while an old time is stored', [{ ...own, fireAt: 1 }], NOW],
  ['missing', 'behind 49 nearer ones', others(49, fireAt - 1), NOW],
  ['waiting', 'behind 50 nearer ones', others(50, fireAt - 1), NOW],
  ['missing', 'ahead of 50 later ones', others(50, fireAt + 1), NOW],
])('a reminder is %s %s', (state, _when, set, now) => {
  expect(reminderStates(debt, 2, set, now)).toEqual([
    { kind: 'due', fireAt, state },
  ]);
});
