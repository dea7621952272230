import { workbookOf } from '../../../support/workbook';
import { FULL, HUGE, LONG_NAME, PHOTO } from './record';
import { give, press, scrollTo, see } from './steps';

const close = press('common.close');

const WORKBOOK = {
  name: 'debts.xlsx',
  mimeType: 'application/octet-stream',
  buffer: workbookOf({
    Budget: [['Rent', 950]],
    Loans: [
      ['Creditor', 'Balance', 'Due date', 'Colour'],
      [LONG_NAME, HUGE, '03/04/2027', 'Blue'],
      ['Kestrel Water', 'soon', '05/06/2027', 'Red'],
      ['Rook Card', 90, '05/05/2027', 'Red'],
      ['Rook Card', 83.33333, '05/06/2027', 'Red'],
      ['Wren Mobile', 42, '05/06/2027', 'Red'],
    ],
  }),
};

export const importing = {
  ...FULL,
  stops: [
    [
      'Import: empty',
      press('tabs.Settings', 'actions.importDebts'),
      see('import.start.title'),
    ],
    [
      'Import: refused',
      give('common.chooseFile', PHOTO),
      see('import.refused.otherFormat'),
    ],
    [
      'Import: question',
      give('common.chooseFile', WORKBOOK),
      see('import.question.order'),
    ],
    ['PickerSheet: sheets', press('import.sheet'), see('Budget')],
    [
      'PickerSheet: columns',
      close,
      press('Colour'),
      see('terms.field.creditor'),
    ],
    [
      'Import: repeats',
      press('import.columns.unused', 'import.question.dayFirst'),
      see('import.question.repeats'),
    ],
    [
      'Dialog: leave the preview',
      press('common.back'),
      see('import.leave.title'),
    ],
    [
      'Import: full',
      press('fields.leave.stay', 'import.question.latest'),
      scrollTo('Wren Mobile'),
    ],
  ],
};
