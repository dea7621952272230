// A debt's money in the order in which it counts, with a running balance.
import { inOneLine } from '@/helper/text';
import { hasUnreadable } from '../ledger/figures';
import { dateOf } from '../ledger/items';
import type { LedgerLine } from '../ledger/lines';
import { ledgerOf } from '../ledger/replay';
import { remarksOn, signedText } from '../ledger/words';
import type { Wording } from '../wording';
import type { Column, Piece, TableHead } from './blocks';
import type { DebtSummary } from './summary';

function balanceCell(
  { balance, stated }: LedgerLine,
  { t, format }: Wording,
): string {
  if (balance === null) {
    return '';
  }
  const amount = format.money(Math.abs(balance));
  const value =
    balance < 0 ? t('ledger.statement.overpaid', { amount }) : amount;
  return stated?.needsReview ? t('export.doubtful', { value }) : value;
}

function headOf(creditor: string, running: boolean, { t }: Wording): TableHead {
  const amounts = [t('ledger.amount'), t('export.balance')].map(
    (heading): Column => ({ heading, width: 18, holds: 'amount' }),
  );
  return {
    caption: t('ledger.statement.caption', { creditor }),
    columns: [
      { heading: t('export.history.date'), width: 21 },
      { heading: t('export.history.entry') },
      ...amounts.slice(0, running ? 2 : 1),
    ],
  };
}

export function statement(
  { debt, history }: DebtSummary,
  wording: Wording,
): Piece[] {
  const { t, format } = wording;
  const lines = ledgerOf(history).lines.filter(
    ({ item }) => item.table !== 'statedDisputes',
  );
  // On a settled debt its last figure would read as still owed. With an entry missing it would be wrong.
  const running = !debt.settled && !hasUnreadable(history);
  let head: TableHead | undefined;
  return (lines.length > 1 ? lines : []).map(line => () => {
    const { item } = line;
    head ??= headOf(debt.creditor, running, wording);
    const cells = [
      format.day(dateOf(item)),
      inOneLine([
        t(`ledger.${item.table}.name`),
        ...remarksOn(item, history, wording),
      ]),
      signedText(item, debt, history, wording),
      ...(running ? [balanceCell(line, wording)] : []),
    ];
    return { kind: 'row', head, cells };
  });
}
