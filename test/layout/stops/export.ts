import { open, press, see } from '../steps';

export const oneDebt = {
  stops: [
    [
      'Export: text',
      open('Export', { debtId: 'long' }),
      see('export.screen.share'),
    ],
    ['Export: report', press('export.screen.formats.pdf')],
  ],
};
