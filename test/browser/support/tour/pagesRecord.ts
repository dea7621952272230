// The tour's record, with an item that has an image, a missing file and a PDF with a password.
import { update } from '../../../../src/domain/records';
import { aDocument, aPng } from '../../../support/documents';
import {
  aContact,
  anAttachment,
  insertsOf,
  NOW,
  someEvidence,
} from '../../../support/records';
import { FULL } from './record';

const debt = { id: 'long' };
const item = someEvidence(debt, {
  number: 3,
  type: 'letter',
  title: 'Final notice',
});
const names = ['first.png', 'gone.png', 'locked.pdf'];

export const WITH_PAGES = {
  photos: {
    ...FULL.photos,
    'first.png': aPng(900, 1200),
    'locked.pdf': aDocument('locked.pdf'),
  },
  record: [
    ...FULL.record,
    update('debts', debt.id, { lastEvidenceNumber: 3 }),
    ...insertsOf({
      evidence: [item],
      attachments: names.map((name, at) => anAttachment(item, name, at)),
      contacts: [aContact(debt, { at: NOW - 60_000, evidenceId: item.id })],
    }),
  ],
};
