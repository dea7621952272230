import { WITH_PAGES } from '../../browser/support/tour/pagesRecord';
import { open, press, see, type } from '../steps';

export const pages = {
  ...WITH_PAGES,
  stops: [
    [
      'Timeline: evidence',
      open('Timeline', { debtId: 'long', list: 'evidence' }),
    ],
    ['EvidenceForm: full', press('E3 Final notice'), see('evidence.save')],
    ['EvidenceForm: arranging', press('evidence.arrange')],
    [
      'ViewerSheet: missing',
      press('evidence.page.view', 'evidence.viewer.next'),
      see('evidence.viewer.missing'),
    ],
    [
      'ViewerSheet: wrong password',
      press('evidence.viewer.next'),
      type('evidence.password.label', 'guess'),
      press('evidence.password.open'),
      see('evidence.password.wrong'),
    ],
    ['Dialog: files left out', press('common.close', 'evidence.share.action')],
    [
      'PickerSheet: evidence',
      press('common.cancel'),
      open('DebtDetail', { debtId: 'long' }),
      press('actions.addContact', 'evidence.link.attach'),
    ],
    [
      'EvidenceSheet: empty',
      press('actions.addEvidence'),
      see('evidence.save'),
    ],
  ],
};
