import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import {
  byAttention,
  startsTicked,
  type ImportRow,
} from '@/domain/import/entries';
import type { Columns } from '@/domain/import/fields';
import type { ImportFile } from '@/domain/import/file';
import { previewOf, type Answers } from '@/domain/import/preview';
import type { Debt } from '@/domain/records';
import { useToday } from '@/hooks/store';
import { useWording } from '@/hooks/useWording';
import { CURRENCY_NAMES } from '@/i18n/currencyNames';
import { useTheme } from '@/theme';
import { Card } from '../components/Card';
import { ListScreen } from '../components/layout/ListScreen';
import { ErrorNotice, Notice } from '../components/Notice';
import type { ScreenProps } from '../components/screenProps';
import { ChoiceCard } from './ChoiceCard';
import { ColumnsCard } from './ColumnsCard';
import { DebtPreview } from './DebtPreview';
import { ImportAction } from './ImportAction';
import { LeftOutRow } from './LeftOutRow';
import { RowCounts } from './RowCounts';
import { SheetChoice } from './SheetChoice';
import { useMatchGuard } from './useMatchGuard';

/** With the debts as they were when it was chosen, so that saving does not mark its own rows. */
export interface ChosenFile extends ImportFile {
  saved: readonly Debt[];
  room: number;
}

interface Props extends ChosenFile {
  onChooseAnother: () => void;
}

/** What the user has decided about one sheet. */
interface Choices {
  answers: Answers;
  byHand?: Columns;
  /** By line. */
  ticks: Record<number, boolean | undefined>;
}

const NO_CHOICES: Choices = { answers: {}, ticks: {} };

export function FilePreview({
  sheets,
  likeliest,
  saved,
  room,
  onChooseAnother,
}: Props): ReactNode {
  const { t, format } = useWording();
  const { cramped } = useTheme();
  const today = useToday();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const [chosen, setChosen] = useState(likeliest);
  const [choices, setChoices] = useState(() => sheets.map(() => NO_CHOICES));
  const [confirmed, setConfirmed] = useState(false);
  const guard = useMatchGuard(choices.some(one => one.byHand));
  const sheet = sheets[chosen];
  const { answers, byHand, ticks } = choices[chosen];

  const decide = useCallback(
    (change: (earlier: Choices) => Partial<Choices>) =>
      setChoices(all =>
        all.map((one, at) =>
          at === chosen ? { ...one, ...change(one) } : one,
        ),
      ),
    [chosen],
  );
  const tick = useCallback(
    (line: number, value: boolean) =>
      decide(earlier => ({ ticks: { ...earlier.ticks, [line]: value } })),
    [decide],
  );
  const match = useCallback(
    (matched: Columns) => decide(() => ({ byHand: matched })),
    [decide],
  );

  const { columns, names, refusal, questions, remark, rows } = useMemo(() => {
    const currencyNames = Object.values(CURRENCY_NAMES)
      .map(inLanguage => inLanguage[format.amounts.unit.currency])
      .join(' ');
    const context = { t, format, today, saved, currencyNames };
    return previewOf(sheet, { answers, byHand }, context);
  }, [sheet, answers, byHand, t, format, today, saved]);
  const listed = useMemo(() => byAttention(rows), [rows]);
  const extraData = useMemo(() => ({ ticks, confirmed }), [ticks, confirmed]);

  const isTicked = (row: ImportRow): boolean =>
    !!row.debt.creditor && (ticks[row.line] ?? startsTicked(row));
  const placeOf = ({ line }: ImportRow): string =>
    sheet.source === 'turned'
      ? t('import.columns.numbered', { number: line })
      : t('import.preview.line', { line });

  const isOwn = sheet.source === 'ownExport';
  const another = {
    label: t('import.chooseAnother'),
    onPress: async () => (await guard.mayLeave()) && onChooseAnother(),
  };
  const action = !refusal && (
    <ImportAction
      ticked={rows.filter(isTicked)}
      waiting={rows.length === 0}
      confirmed={confirmed}
      room={room}
      onImported={() => {
        guard.lift();
        navigation.popTo('Tabs', { screen: 'Debts' });
      }}
    />
  );

  return (
    <ListScreen
      title={t('actions.importDebts')}
      footer={!cramped && action}
      items={listed}
      keyOf={({ line }) => `${chosen} ${line}`}
      rowHeight={120}
      extraData={extraData}
      renderItem={row =>
        row.debt.creditor ? (
          <DebtPreview
            row={row}
            place={placeOf(row)}
            confirmed={confirmed}
            ticked={isTicked(row)}
            onTick={tick}
          />
        ) : (
          <LeftOutRow row={row} place={placeOf(row)} />
        )
      }
    >
      {sheets.length > 1 && (
        <SheetChoice sheets={sheets} chosen={chosen} onChange={setChosen} />
      )}
      <ErrorNotice text={refusal} actions={[another]} />
      {questions.map(({ about, cell, options, answer }) => (
        <ChoiceCard
          key={about}
          announced
          question={t(`import.question.${about}`, { cell })}
          options={options}
          value={answer}
          onChange={value =>
            decide(() => ({ answers: { ...answers, [about]: value } }))
          }
        />
      ))}
      {isOwn && !refusal && <Notice text={t('import.ownExport')} />}
      {!isOwn && !sheet.problem && (
        <ColumnsCard
          key={chosen}
          sheet={sheet}
          names={names}
          columns={columns}
          onChange={match}
        />
      )}
      {!isOwn && rows.length > 0 && (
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
        <RowCounts
          rows={rows}
          remark={remark && t(`import.${remark}`)}
          action={another}
        />
      )}
      {/* A cramped screen's footer scrolls, and would lie below every row. */}
      {cramped && action && <Card>{action}</Card>}
    </ListScreen>
  );
}
