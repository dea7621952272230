import { expect } from '@playwright/test';
import { DATABASE_FILE } from '../../../../dev/standIns/sqlJsDriver';
import { draftId } from '@/domain/forms/drafts';
import { NEW_DEVICE, put } from '../../../../src/domain/records';
import { driverOn } from '../../../support/sqlJs';
import { changeDatabase } from '../disk';
import { FULL } from './record';
import { openDebt, press, see, setPhone, type } from './steps';

const back = press('common.back');

export const emptyRecord = {
  stops: [
    ['Setup: empty', see('setup.title')],
    [
      'Setup: errors',
      type('terms.setting.pauseDays', '0'),
      press('setup.start'),
      see('fields.amount.required'),
    ],
    ['PickerSheet: currencies', press('terms.setting.currency'), see('AED')],
    [
      'PickerSheet: no match',
      type('common.search', 'zzz'),
      see('common.noMatch'),
    ],
    [
      'Restore: empty',
      press('common.close', 'actions.restore'),
      see('restore.intro'),
    ],
    [
      'Home: empty',
      back,
      type('terms.setting.minBasicBalance', '300'),
      type('terms.setting.pauseDays', '14'),
      press('setup.start'),
      see('debts.empty.text'),
    ],
    ['Debts: empty', press('tabs.Debts'), see('debts.empty.importText')],
    ['Rules: empty', press('tabs.Rules'), see('rules.custom.empty')],
    [
      'Settings: notifications refused',
      setPhone({ notifications: false }),
      press('tabs.Settings', 'settings.reminders'),
      see('settings.notificationsRefused'),
    ],
    [
      'FailureLogSheet: empty',
      press('failureLog.title'),
      see('failureLog.empty'),
    ],
    [
      'Export: empty',
      press('common.close', 'actions.exportSummary'),
      see('export.screen.emptyTitle'),
    ],
    [
      'DebtForm: empty',
      back,
      press('tabs.Home', 'actions.addDebt'),
      see('debtForm.save'),
    ],
    [
      'DebtForm: errors',
      type('terms.field.confirmedBalance', '-5'),
      press('debtForm.save'),
      see('fields.creditorRequired'),
    ],
    ['Dialog: discard changes', back, see('fields.leave.title')],
    [
      'DebtDetail: empty',
      press('fields.leave.stay'),
      type('terms.field.confirmedBalance', ''),
      type('terms.field.creditor', 'Kestrel Water'),
      press('debtForm.save'),
      see('timeline.noneYet'),
    ],
    [
      'Quorum: empty',
      press('actions.markSettled'),
      see('detail.reopen'),
      back,
      press('actions.runQuorum'),
      see('quorum.empty.title'),
    ],
    [
      'Plan: empty',
      back,
      press('actions.monthlyPlan'),
      see('plan.lines.income.add'),
    ],
  ],
};

const contactDraft = debtId =>
  put('drafts', {
    id: draftId({ form: 'contacts', debtId }),
    debtId,
    fields: { person: 'Billing team' },
  });

const damageRows = ({ page }) =>
  changeDatabase(page, async disk => {
    const driver = driverOn(disk);
    await driver.open([]);
    await driver.transact(
      [
        "UPDATE debts SET dueDate = 'soon' WHERE id = 'pine'",
        "UPDATE contacts SET pressure = 9 WHERE debtId = 'alder'",
        "UPDATE rules SET kind = 'odd' WHERE kind = 'custom'",
        'DROP TABLE planLines',
      ].map(sql => ({ sql })),
    );
    await driver.close();
  });

const damageFile = ({ page }) =>
  changeDatabase(page, disk =>
    disk.set(DATABASE_FILE, new Uint8Array(4096).fill(7)),
  );

/** A new recovery code is made while its sheet is drawn. */
async function crash(user) {
  await user.page.evaluate(() => {
    crypto.getRandomValues = () => {
      throw new Error('Planned fault');
    };
  });
  await user.press('tabs.Settings', 'actions.backup', 'backup.create');
  await user.see('recovery.crash.title');
  expect(user.problems.splice(0)).toEqual([
    expect.stringContaining('Planned fault'),
  ]);
}

export const faults = {
  record: [
    ...FULL.record,
    contactDraft('pine'),
    contactDraft('alder'),
    put('device', { ...NEW_DEVICE, changedSince: Date.parse('2027-01-12') }),
  ],
  stops: [
    [
      'Home: drafts and notices',
      damageRows,
      see('common.unreadable.debts_one'),
      press('home.attention.more'),
      see('home.backup.text'),
    ],
    ['DebtDetail: gone', press('common.continue'), see('detail.missing.title')],
    [
      'Plan: failed read',
      back,
      press('actions.monthlyPlan'),
      see('common.readFailed'),
    ],
    [
      'Dialog: unfinished contact',
      back,
      press('actions.onACall'),
      see('home.whoIsCalling'),
      press('Alder Energy', 'call.log'),
      see('call.unfinished.title'),
    ],
    [
      'ContactSheet: draft',
      press('call.unfinished.finish'),
      see('fields.draftKept'),
    ],
    [
      'ContactSheet: failed write',
      setPhone({ failNextWrite: true }),
      press('terms.tone.calm', '0', 'contact.save'),
      see('common.saveFailed'),
    ],
    [
      'Rules: unreadable',
      press('common.close'),
      see('fields.leave.title'),
      press('common.discard'),
      back,
      press('tabs.Rules'),
      see('common.unreadable.rules_one'),
    ],
    [
      'DebtDetail: unreadable',
      openDebt('Alder Energy'),
      see('common.unreadable.entries_other'),
    ],
    ['CrashGuard: crashed', back, crash],
    [
      'FailureLogSheet: full',
      press('failureLog.title'),
      see('failureLog.text'),
    ],
    ['Recovery: damaged', damageFile, see('recovery.damaged.title')],
  ],
};
