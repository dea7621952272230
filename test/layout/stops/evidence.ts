import { open, press, see } from '../steps';

export const photo = {
  stops: [
    [
      'DebtHistory: evidence',
      open('DebtHistory', { debtId: 'long', list: 'evidence' }),
    ],
    ['EvidenceForm: full', press('Scanned letter'), see('evidence.save')],
  ],
};
