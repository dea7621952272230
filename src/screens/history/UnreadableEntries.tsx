import type { ReactNode } from 'react';
import {
  LEDGER_SHAPES,
  removeUnreadable,
  type EntryTable,
} from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { removeUnreadableEntry } from '@/store/history/unreadable';
import { UnreadableNotice } from '../components/Notice';
import { useDialog } from '../components/overlay/useDialog';
import { forecastText, type DebtWithHistory } from '../ledger/Result';

interface Props extends DebtWithHistory {
  table: EntryTable;
}

/** Counts a debt's unreadable entries of one kind, and removes them one at a time. */
function UnreadableKind({ table, ...account }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const dialog = useDialog();
  const debtId = account.debt.id;
  const count = account.history[table].unreadable;

  async function askToRemove(): Promise<void> {
    // Which of them goes makes no difference to the figures.
    const changes = [removeUnreadable(table, debtId, 0)];
    const result =
      table in LEDGER_SHAPES || table === 'agreements'
        ? [forecastText(account, changes, wording)]
        : [];
    const sure = await dialog.confirm({
      title: t('ledger.unreadable.title'),
      text: [...result, t('ledger.final')].join(' '),
      yes: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await dispatch(removeUnreadableEntry(debtId, table));
    }
  }

  return (
    <UnreadableNotice
      what={table === 'payments' ? table : 'entries'}
      count={count}
      actions={[
        {
          label: t(`ledger.unreadable.${count > 1 ? 'deleteOne' : 'deleteIt'}`),
          onPress: () => attempt(askToRemove),
        },
      ]}
    />
  );
}

export function UnreadableEntries({
  tables,
  ...account
}: DebtWithHistory & { tables: readonly EntryTable[] }): ReactNode {
  return tables
    .filter(table => account.history[table].unreadable > 0)
    .map(table => <UnreadableKind key={table} {...account} table={table} />);
}
