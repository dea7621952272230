import { HUGE, LONG_NAME } from '../../browser/support/tour/record';
import { workbookOf } from '../../support/workbook';
import { open, press, see } from '../steps';

const LIST = workbookOf({
  Budget: [['Rent', 950]],
  Loans: [
    ['Creditor', 'Balance', 'Due date', 'Colour'],
    [LONG_NAME, HUGE, '03/04/2027', 'Blue'],
    ['Kestrel Water', 'soon', '05/06/2027', 'Red'],
    ['Metropolitan Mobile', 50, '05/05/2027', 'Red'],
    ['Metropolitan Mobile', 41.66666, '05/06/2027', 'Red'],
    ['', 7],
  ],
});

export const list = {
  stops: [
    ['Import: empty', open('Import'), see('import.start.title')],
    [
      'Import: question',
      phone => phone.nextPick(LIST),
      press('common.chooseFile'),
      see('import.question.order'),
    ],
    [
      'Import: full',
      press('import.question.dayFirst', 'import.question.latest'),
      see('Metropolitan Mobile'),
    ],
  ],
};
