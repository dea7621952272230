import { DATABASE_FILE } from '../../../dev/standIns/sqlJsDriver';
import { DATED_AHEAD } from '../../browser/support/tour/datedAhead';
import { restart } from '../../support/app';
import { expectLogged, planted } from '../../support/log';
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

async function crash(phone) {
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(phone.services.log, 'entries').mockImplementation(() => {
      throw planted(new RangeError());
    }),
  ];
  await press('tabs.Settings', 'failureLog.title')();
  spies.forEach(spy => spy.mockRestore());
}

async function damageFile(phone) {
  await phone.disk.set(DATABASE_FILE, new Uint8Array(4096).fill(7));
  expectLogged('start');
  await restart(phone);
}

export const worst = {
  stops: [
    ['CrashGuard: crashed', crash, see('recovery.crash.title')],
    ['Recovery: damaged', damageFile, see('recovery.damaged.title')],
  ],
};
