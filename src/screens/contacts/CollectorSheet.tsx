import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import {
  collectorSchema,
  collectorValues,
} from '@/domain/contacts/collectorForm';
import type { DraftKey } from '@/domain/forms/drafts';
import type { EarlierCollector } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { deleteCollector, editCollector } from '@/store/contacts/collectors';
import { Button } from '../components/Button';
import { DateField } from '../components/form/DateField';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import { useEntryForm } from '../components/form/useEntryForm';
import { useStoredEntry } from '../components/form/useStoredEntry';
import { Sheet } from '../components/overlay/Sheet';
import { ReferenceFields } from './form/ReferenceFields';

interface Props {
  draft: DraftKey;
  onClose: () => void;
}

function CollectorForm({
  entry,
  draft,
  onClose,
}: Props & { entry: EarlierCollector }): ReactNode {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const closeWith = (message: string) => (): void => {
    toast(message);
    onClose();
  };
  const form = useEntryForm({
    schema: collectorSchema,
    initial: collectorValues(entry),
    draft,
    save: (_all, changed) => dispatch(editCollector(entry, changed)),
    onSaved: closeWith(t('collector.saved')),
  });
  const { control } = form;

  const askToDelete = (): Promise<void> =>
    form.confirmDelete(
      {
        title: t('collector.delete.title'),
        text: t('collector.delete.text', { name: entry.name }),
      },
      () => dispatch(deleteCollector(entry)),
      closeWith(t('collector.delete.done')),
    );

  return (
    <FormSheet
      form={form}
      title={t('collector.earlier')}
      saveLabel={t('common.save')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        autoCapitalize="words"
        label={t('collector.name')}
      />
      <ReferenceFields control={control} />
      <DateField
        optional
        past
        control={control}
        name="since"
        label={t('collector.since')}
      />
      <DateField
        past
        control={control}
        name="until"
        affects="since"
        label={t('collector.until')}
      />
      <Button
        kind="danger"
        icon={Trash}
        label={t('collector.delete.action')}
        onPress={askToDelete}
      />
    </FormSheet>
  );
}

/** Corrects an earlier collector. The Debt form adds one, when it changes who is collecting. */
export function CollectorSheet(props: Props): ReactNode {
  const { t } = useWording();
  const { entry, placeholder } = useStoredEntry(
    props.draft,
    history => history.collectors,
  );
  return entry ? (
    <CollectorForm {...props} entry={entry} />
  ) : (
    <Sheet title={t('collector.earlier')} onClose={props.onClose}>
      {placeholder}
    </Sheet>
  );
}
