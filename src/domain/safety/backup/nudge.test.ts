import { isBackupOverdue } from './nudge';

const at = day => day && Date.parse(`${day}T12:00Z`);

test.each([
  [null, null, false],
  ['2027-02-23', null, false],
  ['2027-02-22', null, true],
  ['2027-01-01', '2027-03-01', false],
  ['2027-03-09', null, false],
  ['2030-03-08', null, true],
  ['2027-01-01', '2030-03-08', true],
  ['2027-03-07', '2030-03-08', false],
  ['2030-03-08', '2027-03-08', false],
])(
  'changed on %s and put off on %s is overdue on 8 March 2027: %s',
  (changed, dismissed, overdue) => {
    const device = {
      changedSince: at(changed),
      nudgeDismissedAt: at(dismissed),
    };
    expect(isBackupOverdue(device, '2027-03-08')).toBe(overdue);
  },
);
