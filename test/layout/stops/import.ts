import { HUGE, LONG_NAME } from '../../browser/support/tour/record';
import { open, press, see } from '../steps';

const LIST = `Creditor,Balance,Due date,Colour
${LONG_NAME},${HUGE},03/04/2027,Blue
Kestrel Water,soon,05/06/2027,Red
Metropolitan Mobile,42.00,05/06/2027,Red`;

export const list = {
  stops: [
    ['Import: empty', open('Import'), see('import.start.title')],
    [
      'Import: question',
      phone => phone.nextPick(LIST),
      press('common.chooseFile'),
      see('import.question.hint'),
    ],
    [
      'Import: full',
      press('import.question.dayFirst'),
      see('Metropolitan Mobile'),
    ],
  ],
};
