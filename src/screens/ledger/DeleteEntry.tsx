import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import type { Item } from '@/domain/ledger/items';
import { remove } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { deleteLedgerEntry } from '@/store/ledger/entries';
import { Button } from '../components/Button';
import type { FormControls } from '../components/form/useEntryForm';
import { forecastText, type DebtWithHistory } from './Result';

interface Props extends DebtWithHistory {
  form: FormControls;
  item: Item;
  onDeleted: () => void;
}

export function DeleteEntry({
  form,
  item,
  onDeleted,
  ...account
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { table, entry } = item;

  function askToDelete(): Promise<void> {
    const result = forecastText(account, [remove(table, entry.id)], wording);
    return form.confirmDelete(
      {
        title: t(`ledger.${table}.askDelete`),
        text: `${result} ${t('ledger.final')}`,
      },
      () => dispatch(deleteLedgerEntry(item)),
      () => {
        toast(t(`ledger.${table}.deleted`));
        onDeleted();
      },
    );
  }

  return (
    <Button
      kind="danger"
      icon={Trash}
      label={t(`ledger.${table}.delete`)}
      onPress={askToDelete}
    />
  );
}
