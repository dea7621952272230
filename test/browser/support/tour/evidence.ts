import { DOCUMENTS, PDF_PASSWORD } from '../../../support/documents';
import { WITH_PAGES } from './pagesRecord';
import { LONG_NAME, PHOTO } from './record';
import { give, openDebt, press, see, setPhone, type } from './steps';

const back = press('common.back');
const close = press('common.close');
// By key, because a double tap would rightly turn two pages.
const next = user => user.control('evidence.viewer.next').press('Enter');

export const evidence = {
  ...WITH_PAGES,
  stops: [
    [
      'EvidenceForm: empty',
      openDebt(LONG_NAME),
      press('actions.addEvidence'),
      see('evidence.hint'),
    ],
    [
      'EvidenceForm: camera refused',
      setPhone({ camera: false }),
      press('evidence.addPhoto'),
      see('evidence.problem.refused'),
    ],
    [
      'EvidenceForm: full',
      press('terms.evidenceType.screenshot'),
      give('evidence.chooseFiles', [
        PHOTO,
        `${DOCUMENTS}/statement.pdf`,
        `${DOCUMENTS}/photo.heic`,
      ]),
      see('evidence.leftOut.heic'),
    ],
    ['Toast: over a footer', press('evidence.save'), see('evidence.saved')],
    [
      'EvidenceForm: arranging',
      press('E3 Final notice', 'evidence.arrange'),
      see('common.done'),
    ],
    [
      'ViewerSheet: whole',
      press('evidence.page.view'),
      see('evidence.viewer.file'),
    ],
    ['ViewerSheet: zoomed', press('evidence.zoom.in', 'evidence.zoom.left')],
    ['ViewerSheet: missing', next, see('evidence.viewer.missing')],
    [
      'ViewerSheet: wrong password',
      next,
      type('evidence.password.label', 'guess'),
      press('evidence.password.open'),
      see('evidence.password.wrong'),
    ],
    [
      'ViewerSheet: a PDF',
      type('evidence.password.label', PDF_PASSWORD),
      press('evidence.password.open'),
      see('evidence.viewer.page'),
    ],
    [
      'Dialog: files left out',
      close,
      press('evidence.share.action'),
      see('evidence.share.rest'),
    ],
    [
      'Dialog: delete evidence',
      press('common.cancel', 'evidence.delete.action'),
      see('evidence.delete.title'),
    ],
    [
      'PickerSheet: evidence',
      press('common.cancel'),
      back,
      press('actions.addContact', 'evidence.link.attach'),
      see('E3 Final notice'),
    ],
    [
      'EvidenceSheet: empty',
      press('actions.addEvidence'),
      see('evidence.hint'),
    ],
    [
      'ContactSheet: with evidence',
      close,
      press('evidence.link.attach', 'E3 Final notice'),
      see('evidence.link.view'),
    ],
  ],
};
