import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import type { DraftKey } from '@/domain/forms/drafts';
import {
  blankContact,
  contactDetails,
  contactSchema,
  contactValues,
  newCallerSchema,
} from '@/domain/contacts/form';
import type { Contact } from '@/domain/records';
import type { Instant } from '@/domain/time/days';
import { useAppDispatch, useAppStore } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { selectHistory } from '@/store/selectors';
import {
  addCaller,
  addContact,
  deleteContact,
  editContact,
} from '@/store/contacts/contacts';
import { Button } from '../components/Button';
import { FormSheet } from '../components/form/FormSheet';
import { useEntryForm } from '../components/form/useEntryForm';
import { ContactFields } from './ContactFields';

export interface ContactOptions {
  /** Without one, the sheet asks for a name and makes the debt too. */
  debtId?: string;
  /** The contact to edit. Its debt's history must have loaded. */
  contactId?: string;
  /** What a new contact's amount field starts with. */
  amountMentioned?: string;
  /** When a new contact took place, if not now. */
  at?: Instant;
}

interface Props extends ContactOptions {
  onClose: (savedTo?: string) => void;
}

export function ContactSheet({
  debtId,
  contactId,
  amountMentioned = '',
  at: startedAt,
  onClose,
}: Props): ReactNode {
  const { t, format } = useWording();
  const { clock } = useServices();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const toast = useToast();
  // If a draft's contact can no longer be read, its text goes into a new one.
  const [contact] = useState(() =>
    selectHistory(store.getState(), debtId)?.contacts.records.find(
      ({ id }) => id === contactId,
    ),
  );
  const draft: DraftKey = { form: 'contacts', debtId, entryId: contactId };

  const form = useEntryForm({
    schema: debtId ? contactSchema : newCallerSchema,
    initial: contact
      ? contactValues(contact, format)
      : { ...blankContact(startedAt ?? clock.now()), amountMentioned },
    draft: {
      ...draft,
      alsoKeep: contact ? [] : ['at', 'opening', 'amountMentioned'],
      begun: amountMentioned !== '',
    },
    async save(answers, changed) {
      const details = contactDetails(answers);
      if (!debtId) {
        return dispatch(addCaller(answers.creditor, details, draft));
      }
      await dispatch(
        contact
          ? editContact(contact.id, changed, draft)
          : addContact(debtId, details, draft),
      );
      return debtId;
    },
    onSaved(savedTo) {
      toast(t('contact.saved'));
      onClose(savedTo);
    },
  });

  function askToDelete({ id, at }: Contact): Promise<void> {
    return form.confirmDelete(
      {
        title: t('contact.delete.title'),
        text: t('contact.delete.text', { moment: format.moment(at) }),
      },
      () => dispatch(deleteContact(id, draft)),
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
      <ContactFields control={form.control} debtId={debtId} />
      {contact && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('contact.delete.action')}
          onPress={() => askToDelete(contact)}
        />
      )}
    </FormSheet>
  );
}
