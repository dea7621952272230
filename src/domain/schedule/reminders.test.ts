import { aDebt, NOW, someSettings } from '../../../test/support/records';
import { dayOf } from '../time/days';
import { remindersFor } from './reminders';
import { reminderStates } from './reminderStates';

const settings = someSettings({ remindersOn: true });
const daysOf = debts =>
  remindersFor(debts, settings, [], NOW).map(({ fireAt }) => dayOf(fireAt));

test('the nearest fifty come from every schedule, in order', () => {
  const days = daysOf([
    aDebt({ dueDate: '2030-01-01' }),
    aDebt({ dueDate: '2027-03-20', repeat: 'monthly' }),
    aDebt({ dueDate: '2026-03-06', repeat: 'weekly' }),
  ]);
  expect(days.slice(0, 4)).toEqual([
    '2027-03-10',
    '2027-03-17',
    '2027-03-18',
    '2027-03-24',
  ]);
  expect(days).toEqual([...days].sort());
  expect([days.length, days[49]]).toEqual([50, '2027-12-15']);
});

test('each day to check for an answer is reminded of on the day', () => {
  const waits = ['2027-03-01', '2027-03-20', '2027-04-02'].map(checkOn => ({
    checkOn,
  }));
  expect(daysOf([aDebt({ waits })])).toEqual(['2027-03-20', '2027-04-02']);
});

const debt = aDebt({ dueDate: '2027-03-25' });
const [own] = remindersFor([debt], settings, [], NOW);
const { fireAt } = own;
const others = (count, at) => Array(count).fill({ id: 'other', fireAt: at });

test.each([
  ['set', 'when it is stored', [own], NOW],
  ['shown', 'from its very moment', [own], fireAt],
  ['today', 'after 09:00 on its date', [], Date.parse('2027-03-25T09:00Z')],
  ['passed', 'after its date', [own], Date.parse('2027-03-26T08:00Z')],
  [
    'missing',
    'while another time is stored',
    [{ ...own, fireAt: fireAt + 1 }],
    NOW,
  ],
  ['missing', 'behind 49 nearer ones', others(49, fireAt - 1), NOW],
  ['waiting', 'behind 50 nearer ones', others(50, fireAt - 1), NOW],
  ['missing', 'behind 50 that have come', others(50, NOW), NOW],
  ['missing', 'ahead of 50 later ones', others(50, fireAt + 1), NOW],
])('a reminder is %s %s', (state, _when, stored, now) => {
  expect(reminderStates(debt, 2, stored, now)).toMatchObject([
    { kind: 'due', state },
  ]);
});
