import { FULL, HUGE, LONG_NAME } from './record';
import { press, scrollTo, see, type } from './steps';

const back = press('common.back');
const close = press('common.close');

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
      see('common.save'),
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
    ['Plan: full', press('actions.monthlyPlan'), see('plan.part.agreed')],
    ['Plan: form', press('common.edit'), type('plan.part.income', HUGE)],
    [
      'LineSheet: errors',
      press('plan.lines.cost.add', 'plan.addToList'),
      see('plan.nameRequired'),
    ],
    ['Plan: huge', close, press('plan.save'), see('plan.left')],
    [
      'Export: text',
      back,
      press('tabs.Settings', 'actions.exportSummary'),
      see('export.screen.share'),
    ],
    ['Export: report', press('export.screen.formats.pdf'), scrollTo(LONG_NAME)],
  ],
};
