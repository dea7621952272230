import { press, see } from '../steps';

export const full = {
  stops: [
    ['Home: full', see('home.overdue')],
    [
      'PickerSheet: callers',
      press('actions.onACall'),
      see('home.whoIsCalling'),
    ],
  ],
};
