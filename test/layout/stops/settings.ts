import { open, press, see } from '../steps';

export const firstRun = {
  record: null,
  stops: [
    ['Setup: errors', press('setup.start'), see('fields.amount.required')],
    ['PickerSheet: currencies', press('terms.setting.currency'), see('AED')],
  ],
};

export const panels = {
  stops: [
    ['Language: list', open('Language'), see('settings.languageNote')],
    ['Privacy: policy', open('Privacy'), see('privacy.stored.title')],
    [
      'Settings: full',
      press('common.back', 'tabs.Settings'),
      see('settings.review'),
    ],
    ['SettingSheet: date', press('settings.row.startDate'), see('common.save')],
    [
      'ResetSheet: errors',
      press('common.close', 'actions.reset', 'recovery.reset.confirm'),
      see('recovery.reset.mismatch'),
    ],
  ],
};
