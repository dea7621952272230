import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {
  byAttention,
  startsTicked,
  type ImportRow,
} from '@/domain/import/entries';
import type { Columns } from '@/domain/import/fields';
import type { ImportFile } from '@/domain/import/file';
import type { Preview } from '@/domain/import/preview';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { useAttempt } from '@/hooks/useAttempt';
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
import { useProgress } from '../components/overlay/useProgress';
import { usePreviewing, type Guidance } from './usePreviewing';

export interface ChosenFile extends ImportFile {
  /** Of the likeliest sheet. */
  firstPreview: Preview;
  room: number;
}

interface Props extends ChosenFile {
  onChooseAnother: () => void;
}

/** What the user has decided about one sheet. */
interface Choices extends Guidance {
  /** By line. */
  ticks: Record<number, boolean | undefined>;
}

const NO_CHOICES: Choices = { answers: {}, ticks: {} };

const changed = (
  all: Choices[],
  sheet: number,
  change: Partial<Choices>,
): Choices[] =>
  all.map((one, at) => (at === sheet ? { ...one, ...change } : one));

export function FilePreview({
  sheets,
  likeliest,
  firstPreview,
  room,
  onChooseAnother,
}: Props): ReactNode {
  const { t } = useWording();
  const { cramped } = useTheme();
  const previewOf = usePreviewing();
  const withProgress = useProgress();
  const attempt = useAttempt();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const [{ chosen, preview }, setShown] = useState({
    chosen: likeliest,
    preview: firstPreview,
  });
  const [choices, setChoices] = useState(() => sheets.map(() => NO_CHOICES));
  const [confirmed, setConfirmed] = useState(false);
  const guard = useMatchGuard(choices.some(one => one.byHand));
  const sheet = sheets[chosen];
  const { answers, ticks } = choices[chosen];
  const { columns, names, refusal, questions, remark, rows } = preview;

  const tick = useCallback(
    (line: number, value: boolean) =>
      setChoices(all =>
        changed(all, chosen, {
          ticks: { ...all[chosen].ticks, [line]: value },
        }),
      ),
    [chosen],
  );

  /** A choice shows together with its preview, or after a cancel not at all. */
  const readAgain = (
    at: number,
    change: Partial<Guidance> = {},
  ): Promise<void> =>
    attempt(async () => {
      const next = await withProgress(
        { title: t('progress.readFile'), onlyIfSlow: true },
        progress =>
          previewOf(sheets[at], { ...choices[at], ...change }, progress),
      );
      setChoices(all => changed(all, at, change));
      setShown({ chosen: at, preview: next });
    });

  // Stable, so that a tick does not redraw every column.
  const latest = useRef(readAgain);
  useEffect(() => {
    latest.current = readAgain;
  });
  const match = useCallback(
    (byHand: Columns) => latest.current(chosen, { byHand }),
    [chosen],
  );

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
        <SheetChoice
          sheets={sheets}
          chosen={chosen}
          onChange={at => readAgain(at)}
        />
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
            readAgain(chosen, { answers: { ...answers, [about]: value } })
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
