import { press, see } from '../steps';

export const full = {
  stops: [
    ['Home: full', see('home.nextDueDates')],
    [
      'Home: all that needs attention',
      press('home.attention.more'),
      see('schedule.overdue.alone'),
    ],
    [
      'PickerSheet: callers',
      press('actions.onACall'),
      see('home.whoIsCalling'),
    ],
  ],
};
