import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactNode } from 'react';
import { answered, waitsOf } from '@/domain/contacts/facts';
import {
  blankContact,
  contactDetails,
  contactSchema,
  contactValues,
  newCallerSchema,
  type ContactAnswers,
  type ContactValues,
} from '@/domain/contacts/form';
import type { DraftKey } from '@/domain/forms/drafts';
import type { FormContext } from '@/domain/forms/fields';
import { changedFields, type Contact, type Wait } from '@/domain/records';
import type { Instant } from '@/domain/time/days';
import { useAppDispatch, useAppStore } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import {
  addCaller,
  addContact,
  deleteContact,
  editContact,
} from '@/store/contacts/contacts';
import { moveContact } from '@/store/moves';
import { selectDebt, selectDebts, selectHistory } from '@/store/selectors';
import { Button } from '../components/Button';
import { MoveButton } from '../components/debt/MoveButton';
import { FormSheet } from '../components/form/FormSheet';
import { useEntryForm } from '../components/form/useEntryForm';
import { ContactFields } from './form/ContactFields';

export interface ContactOptions {
  /** Without one, the sheet asks for a name, and for the debt that it is about. */
  debtId?: string;
  /** The contact to edit. Its debt's history must have loaded. */
  contactId?: string;
  /** What a new contact starts with. */
  start?: Partial<ContactValues>;
  /** The user typed some of `start` on the screen before. */
  begun?: boolean;
  /** When a new contact took place, if not now. */
  at?: Instant;
}

interface Props extends ContactOptions {
  onClose: (savedTo?: string) => void;
}

/** A draft holds these even unchanged, since it may be laid over a form that starts differently. */
const ALWAYS_KEPT = [
  'at',
  'opening',
  'direction',
  'channel',
  'missed',
  'respondBy',
  'answerTo',
];

export function ContactSheet({
  debtId,
  contactId,
  start = {},
  begun,
  at: startedAt,
  onClose,
}: Props): ReactNode {
  const { t, format } = useWording();
  const { clock } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [contacts] = useState(
    () => selectHistory(store.getState(), debtId)?.contacts.records ?? [],
  );
  // If a draft's contact can no longer be read, its text goes into a new one.
  const contact = contacts.find(({ id }) => id === contactId);
  const draft: DraftKey = { form: 'contacts', debtId, entryId: contactId };
  const callerSchema = useCallback(
    (context: FormContext) =>
      newCallerSchema(context, selectDebts(store.getState())),
    [store],
  );

  const waitsOn = (id: string): Wait[] =>
    contact
      ? waitsOf(contacts.filter(other => other !== contact))
      : (selectDebt(store.getState(), id)?.waits ?? []);

  async function save(answers: ContactAnswers): Promise<string> {
    const answerTo = answered(waitsOn(debtId ?? answers.about), answers);
    const details = contactDetails({ ...answers, answerTo });
    if (!debtId) {
      return dispatch(addCaller(answers, details, draft));
    }
    await dispatch(
      contact
        ? editContact(contact, changedFields(contactDetails(contact), details))
        : addContact(debtId, details, draft),
    );
    return debtId;
  }

  const kept = [
    ...ALWAYS_KEPT,
    ...Object.keys(start),
  ] as (keyof ContactValues)[];
  const form = useEntryForm({
    schema: debtId ? contactSchema : callerSchema,
    initial: contact
      ? contactValues(contact, format)
      : { ...blankContact(startedAt ?? clock.now(), format), ...start },
    draft: { ...draft, alsoKeep: contact ? [] : kept, begun },
    save,
    onSaved(savedTo) {
      toast(t('contact.saved'));
      onClose(savedTo);
    },
  });

  function askToDelete(stored: Contact): Promise<void> {
    return form.confirmDelete(
      {
        title: t('contact.delete.title'),
        text: t('contact.delete.text', { moment: format.moment(stored.at) }),
      },
      () => dispatch(deleteContact(stored)),
      () => {
        toast(t('contact.delete.done'));
        onClose();
      },
    );
  }

  return (
    <FormSheet
      form={form}
      title={contact ? t('contact.edit') : t('actions.addContact')}
      saveLabel={t('contact.save')}
      onClose={onClose}
    >
      <ContactFields
        control={form.control}
        debtId={debtId}
        contact={contact}
        waitsOn={waitsOn}
      />
      {contact && (
        <>
          <MoveButton
            from={contact.debtId}
            form={form}
            moveTo={({ id }) => ({
              effects: [
                t('move.contact'),
                !!contact.evidenceId && t('move.leavesEvidence'),
              ],
              thunk: moveContact(contact, id),
            })}
            onMoved={() => onClose()}
          />
          <Button
            kind="danger"
            icon={Trash}
            label={t('contact.delete.action')}
            onPress={() => askToDelete(contact)}
          />
        </>
      )}
    </FormSheet>
  );
}
