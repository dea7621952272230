import {
  aDebt,
  insertsOf,
  someSettings,
  withOpenings,
} from '../../../support/records';
import { press, see } from './steps';

export const longPause = {
  record: insertsOf(
    withOpenings({
      settings: [someSettings()],
      debts: [
        aDebt({ pausedUntil: '2027-04-30', reviewFlags: ['confirmedBalance'] }),
      ],
    }),
  ),
  stops: [
    [
      'Debts: a balance that needs review',
      press('tabs.Debts'),
      see('terms.notConfirmed'),
    ],
    [
      'Dialog: shorten the pause',
      press('tabs.Home', 'actions.runQuorum', 'quorum.pause.action'),
      see('quorum.pause.shorten.title'),
    ],
  ],
};
