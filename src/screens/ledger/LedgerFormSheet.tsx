import type { ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import type { Item } from '@/domain/ledger/items';
import { useWording } from '@/hooks/useWording';
import { FormSheet } from '../components/form/FormSheet';
import { TextField } from '../components/form/TextField';
import type { EntryForm } from '../components/form/useEntryForm';
import { EvidenceField } from '../evidence/EvidenceField';
import { DeleteEntry } from './DeleteEntry';
import type { DebtWithHistory } from './Result';

interface Shared extends FieldValues {
  note: string;
  evidenceId: string | null;
}

interface Props<Values extends Shared, Output> extends DebtWithHistory {
  form: EntryForm<Values, Output>;
  title: string;
  table: Item['table'];
  stored?: Item;
  onClose: () => void;
  children: ReactNode;
}

/** A ledger entry's own fields, and then what every entry has: a note, evidence and Delete. */
export function LedgerFormSheet<Values extends Shared, Output>({
  form,
  title,
  table,
  stored,
  onClose,
  children,
  ...account
}: Props<Values, Output>): ReactNode {
  const { t } = useWording();
  return (
    <FormSheet
      form={form}
      title={title}
      saveLabel={t(`ledger.${table}.save`)}
      onClose={onClose}
    >
      {children}
      <TextField
        multiline
        control={form.control}
        name={'note' as Path<Values>}
        label={t('ledger.note')}
      />
      <EvidenceField
        control={form.control}
        name={'evidenceId' as Path<Values>}
        debtId={account.debt.id}
        suggest={({ day }) => ({
          type: table === 'payments' ? 'receipt' : 'statement',
          ...(day && { datedOn: day }),
        })}
      />
      {stored && (
        <DeleteEntry
          {...account}
          form={form}
          item={stored}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
