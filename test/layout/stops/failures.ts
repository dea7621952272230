import { planted } from '../../support/log';
import { press, see } from '../steps';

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
