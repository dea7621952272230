import { useMemo, useState, type ReactNode } from 'react';
import {
  byAttention,
  isTicked,
  tickedEntries,
  type ImportRow,
  type RowTicks,
} from '@/domain/import/entries';
import { previewOf, type Answers } from '@/domain/import/preview';
import type { Sheet } from '@/domain/import/sheet';
import type { Debt } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { useTheme } from '@/theme';
import { Card } from '../components/Card';
import { ListScreen } from '../components/layout/ListScreen';
import { ErrorNotice, Notice } from '../components/Notice';
import { ChoiceCard } from './ChoiceCard';
import { ColumnsCard } from './ColumnsCard';
import { DebtPreview } from './DebtPreview';
import { ImportAction } from './ImportAction';
import { LeftOutRow } from './LeftOutRow';
import { RowCounts } from './RowCounts';

/** With the debts as they were when it was chosen, so that saving does not mark its own rows. */
export interface ChosenSheet {
  sheet: Sheet;
  saved: readonly Debt[];
  room: number;
}

interface Props extends ChosenSheet {
  onChooseAnother: () => void;
}

const lineOf = ({ line }: ImportRow): string => String(line);

export function SheetPreview({
  sheet,
  saved,
  room,
  onChooseAnother,
}: Props): ReactNode {
  const { t, format } = useWording();
  const { cramped } = useTheme();
  const [columns, setColumns] = useState(sheet.columns);
  const [answers, setAnswers] = useState<Answers>({});
  const [confirmed, setConfirmed] = useState(false);
  const [ticks, setTicks] = useState<RowTicks>({});

  const { refusal, questions, remarks, entries } = useMemo(() => {
    const currencyNames = Object.values(CURRENCY_NAMES).flatMap(
      names => names[format.amounts.unit.currency] ?? [],
    );
    return previewOf(sheet, columns, answers, {
      t,
      format,
      saved,
      currencyNames,
    });
  }, [sheet, columns, answers, t, format, saved]);
  const listed = useMemo(() => byAttention(entries), [entries]);
  const choices = useMemo(() => ({ ticks, confirmed }), [ticks, confirmed]);

  const isOwn = sheet.source === 'ownExport';
  const another = {
    label: t('import.chooseAnother'),
    onPress: onChooseAnother,
  };
  const action = !refusal && (
    <ImportAction
      entries={tickedEntries(entries, ticks)}
      unreadable={entries.filter(({ type }) => type === 'unreadable').length}
      waiting={entries.length === 0}
      confirmed={confirmed}
      room={room}
    />
  );

  return (
    <ListScreen
      title={t('actions.importDebts')}
      footer={!cramped && action}
      items={listed}
      keyOf={lineOf}
      rowHeight={120}
      extraData={choices}
      renderItem={entry =>
        entry.type === 'debt' ? (
          <DebtPreview
            entry={entry}
            confirmed={confirmed}
            ticked={isTicked(entry, ticks)}
            setTicks={setTicks}
          />
        ) : (
          <LeftOutRow entry={entry} />
        )
      }
    >
      <ErrorNotice text={refusal} actions={[another]} />
      {questions.map(({ column, text, options }) => (
        <ChoiceCard
          key={column}
          announced
          question={text}
          hint={t('import.question.hint')}
          options={options}
          value={answers[column]}
          onChange={answer => setAnswers({ ...answers, [column]: answer })}
        />
      ))}
      {isOwn ? (
        !refusal && <Notice text={t('import.ownExport')} />
      ) : (
        <ColumnsCard sheet={sheet} columns={columns} onChange={setColumns} />
      )}
      {!refusal && !isOwn && (
        <ChoiceCard
          question={t('import.certainty.title')}
          hint={t('import.certainty.hint')}
          options={[
            { value: true, label: t('terms.confirmed'), tone: 'good' },
            { value: false, label: t('terms.needsReview'), tone: 'caution' },
          ]}
          value={confirmed}
          onChange={setConfirmed}
        />
      )}
      {!refusal && (
        <RowCounts entries={entries} remarks={remarks} action={another} />
      )}
      {/* A cramped screen's footer scrolls, and would lie below every row. */}
      {cramped && action && <Card>{action}</Card>}
    </ListScreen>
  );
}
