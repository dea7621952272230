import { DATED_AHEAD } from '../../browser/support/tour/datedAhead';
import { planted } from '../../support/log';
import { open, press, see } from '../steps';

export const log = {
  stops: [
    [
      'FailureLogSheet: full',
      phone =>
        phone.services.log.add(
          'shell.hideFromSwitcher',
          planted(new TypeError()),
        ),
      press('tabs.Settings', 'failureLog.title'),
      see('failureLog.text'),
    ],
  ],
};

export const wrongClock = {
  record: DATED_AHEAD,
  stops: [
    [
      'Decision: dated ahead',
      open('Decision', { debtId: 'alder', decisionId: 'ahead' }),
      see('quorum.decision.delete.why'),
    ],
    ['Dialog: delete a decision', press('quorum.decision.delete.action')],
  ],
};
