import { OTHER_CODE, OTHER_PIN, PIN } from '../../../../dev/sample/secrets';
import { FULL, HUGE, LONG_NAME, PHOTO } from './record';
import { closeShareSheet, give, press, scrollTo, see, type } from './steps';

const back = press('common.back');
const close = press('common.close');

const LIST = {
  name: 'debts.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Creditor,Balance,Due date,Colour',
      `${LONG_NAME},${HUGE},03/04/2027,Blue`,
      'Kestrel Water,soon,05/06/2027,Red',
      'Wren Mobile,42.00,05/06/2027,Red',
    ].join('\n'),
  ),
};

const typePin = pin => user => user.field('lock.pin').pressSequentially(pin);

async function typeCodeBack(user) {
  user.code = await user.page
    .getByRole('dialog')
    .getByRole('list')
    .textContent();
  await user.type('backup.code.label', user.code);
}

/** The zip library loads on first use, so holding it back holds the backup halfway. */
async function startBackup(user) {
  const released = new Promise(resolve => (user.release = resolve));
  await user.page.route(/zip/, route => released.then(() => route.continue()));
  await user.press('common.continue');
}

async function finishBackup(user) {
  const download = user.page.waitForEvent('download');
  user.release();
  user.backup = await (await download).path();
}

export const settings = {
  ...FULL,
  stops: [
    ['Rules: full', press('tabs.Rules'), see('rules.builtIn.title')],
    [
      'RuleSheet: errors',
      press('rules.add', 'rules.save'),
      see('rules.textRequired'),
    ],
    [
      'RuleSheet: full',
      close,
      scrollTo('Talk to my sister'),
      press('common.edit'),
      see('rules.edit'),
    ],
    [
      'Dialog: delete a rule',
      close,
      press('common.delete'),
      see('rules.delete.title'),
    ],
    [
      'Settings: full',
      press('common.cancel', 'tabs.Settings'),
      see('settings.review'),
    ],
    [
      'SettingSheet: amount',
      press('settings.row.minBasicBalance'),
      type('terms.setting.minBasicBalance', HUGE),
    ],
    [
      'SettingSheet: date',
      press('common.save', 'settings.row.startDate'),
      see('settings.hint.startDate'),
    ],
    [
      'SettingSheet: days',
      close,
      press('settings.row.reminderLeadDays'),
      see('settings.hint.reminderLeadDays'),
    ],
    [
      'Dialog: change currency',
      close,
      press('terms.setting.currency'),
      type('common.search', 'JPY'),
      press('JPY'),
      see('settings.currency.text'),
    ],
    [
      'Dialog: currency refused',
      press('settings.currency.yes'),
      see('settings.currency.failed'),
    ],
    [
      'PickerSheet: theme',
      press('common.ok', 'settings.theme'),
      see('settings.dark'),
    ],
    [
      'Language: list',
      close,
      press('settings.language'),
      see('settings.languageNote'),
    ],
    [
      'Privacy: policy',
      back,
      press('privacy.title'),
      see('privacy.stored.title'),
    ],
    [
      'ResetSheet: errors',
      back,
      press('actions.reset', 'recovery.reset.confirm'),
      see('recovery.reset.mismatch'),
    ],
  ],
};

export const files = {
  ...FULL,
  stops: [
    [
      'Plan: full',
      press('actions.monthlyPlan'),
      type('plan.income', HUGE),
      see('plan.group.shared'),
    ],
    [
      'CostSheet: errors',
      press('plan.save'),
      see('plan.saved'),
      press('plan.cost.add', 'plan.cost.confirm'),
      see('plan.cost.nameRequired'),
    ],
    [
      'Export: text',
      close,
      back,
      press('tabs.Settings', 'actions.exportSummary'),
      see('export.screen.share'),
    ],
    ['Export: report', press('export.screen.formats.pdf'), scrollTo(LONG_NAME)],
    [
      'Import: empty',
      back,
      press('actions.importDebts'),
      see('import.start.title'),
    ],
    [
      'Import: refused',
      give('common.chooseFile', PHOTO),
      see('import.refused.notCsv'),
    ],
    [
      'Import: question',
      give('common.chooseFile', LIST),
      see('import.question.hint'),
    ],
    ['PickerSheet: columns', press('Colour'), see('terms.field.creditor')],
    [
      'Import: full',
      close,
      press('import.question.dayFirst'),
      scrollTo('Wren Mobile'),
    ],
  ],
};

export const backups = {
  ...FULL,
  stops: [
    [
      'Backup: none yet',
      press('tabs.Settings', 'actions.backup'),
      see('backup.never'),
    ],
    ['Sheet: no code yet', press('backup.code.view'), see('backup.code.none')],
    [
      'NewCodeSheet: empty',
      close,
      press('backup.create'),
      see('backup.code.newTitle'),
    ],
    ['Dialog: discard the code', close, see('backup.code.drop.title')],
    [
      'ProgressDialog: backup',
      press('backup.code.drop.stay'),
      typeCodeBack,
      startBackup,
      see('backup.working'),
    ],
    [
      'Dialog: backup with gaps',
      finishBackup,
      closeShareSheet,
      see('backup.doneWithGaps'),
    ],
    ['Backup: made', press('common.ok'), see('backup.last')],
    ['Sheet: the code', press('backup.code.view'), see('backup.code.why')],
    [
      'Restore: wrong code',
      close,
      press('actions.restore'),
      user => user.give('common.chooseFile', user.backup),
      see('restore.chosen'),
      type('backup.code.label', OTHER_CODE),
      press('restore.check'),
      see('restore.fault.wrongCode'),
    ],
    [
      'Restore: checked',
      user => user.type('backup.code.label', user.code),
      press('restore.check'),
      see('restore.sound'),
    ],
  ],
};

export const lock = {
  ...FULL,
  stops: [
    [
      'AppLock: off',
      press('tabs.Settings', 'actions.appLock'),
      see('lock.about.title'),
    ],
    ['NewPinSheet: empty', press('actions.appLock'), see('lock.choose')],
    ['NewPinSheet: errors', typePin(PIN + OTHER_PIN), see('lock.differed')],
    [
      'Dialog: offer a backup',
      typePin(PIN + PIN),
      typeCodeBack,
      press('common.continue'),
      see('lock.offerBackup'),
    ],
    ['AppLock: on', press('common.notNow'), see('lock.changePin')],
    ['Sheet: enter the PIN', press('lock.changePin'), see('lock.enter')],
    ['LockScreen: empty', ({ page }) => page.reload(), see('lock.enter')],
    ['LockScreen: wrong PIN', typePin(OTHER_PIN), see('lock.result.wrong')],
    [
      'ForgotPinSheet: wrong code',
      press('lock.forgot.title'),
      type('backup.code.label', OTHER_CODE),
      press('common.continue'),
      see('lock.forgot.wrongCode'),
    ],
  ],
};
