import { DATED_AHEAD } from './datedAhead';
import { openDebt, press, see } from './steps';

export const wrongClock = {
  record: DATED_AHEAD,
  stops: [
    [
      'DebtDetail: dated ahead',
      openDebt('Alder Energy'),
      see('common.datedAhead'),
    ],
    [
      'Decision: dated ahead',
      press('terms.outcome.consider'),
      see('quorum.decision.delete.why'),
    ],
    [
      'Dialog: delete a decision',
      press('quorum.decision.delete.action'),
      see('quorum.decision.delete.title'),
    ],
  ],
};
