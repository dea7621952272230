import Share from 'lucide-react-native/icons/share-2';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FORMATS, type Format } from '@/domain/export/formats';
import { summarize, type Summary } from '@/domain/export/summary';
import { useAppDispatch, useDebt, useToday } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import {
  readOverall,
  readSummarySource,
  shareSummary,
  writeSummary,
} from '@/store/export/summary';
import { useTheme } from '@/theme';
import type { Ticks } from '@/domain/records/entryKind';
import type { Progress } from '@/helper/progress';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/layout/ListScreen';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import { ErrorNotice, UnreadableNotice } from '../components/Notice';
import { useProgress } from '../components/overlay/useProgress';
import type { ScreenProps } from '../components/screenProps';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useAddDebt } from '../components/debt/useAddDebt';
import { ExportOptions } from './ExportOptions';
import { excerptsOf, PreviewCard } from './PreviewCard';

/** The preview grows by this many chapters each time that the user nears its end. */
const CHAPTERS_AT_A_TIME = 30;

interface ShareProps {
  summary: Summary;
  format: Format;
}

function ShareButton({ summary, format }: ShareProps): ReactNode {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const { attempt, failure } = useInlineAttempt();
  const withProgress = useProgress();
  const preparing = wording.t('export.screen.preparing');

  async function share(): Promise<void> {
    setBusy(true);
    await withProgress({ title: preparing, onlyIfSlow: true }, progress =>
      dispatch(writeSummary(summary, format, wording, progress)),
    )
      .then(file => dispatch(shareSummary(file)))
      .finally(() => setBusy(false));
  }

  return (
    <>
      <ErrorNotice text={failure} />
      <Button
        icon={Share}
        label={busy ? preparing : wording.t('export.screen.share')}
        disabled={busy}
        onPress={() => attempt(share)}
      />
    </>
  );
}

export default function ExportScreen({
  route,
}: ScreenProps<'Export'>): ReactNode {
  const debtId = route.params?.debtId;
  const wording = useWording();
  const { t } = wording;
  const { cramped } = useTheme();
  const today = useToday();
  const debt = useDebt(debtId);
  const addDebt = useAddDebt();
  const [format, setFormat] = useState<Format>(route.params?.format ?? 'text');
  const [ticks, setTicks] = useState<Ticks>({
    notes: false,
    budget: false,
    evidence: false,
    decisions: false,
  });
  const [shown, setShown] = useState(CHAPTERS_AT_A_TIME);
  // Asked for first, so that the preview's top shows while a long history is still being read.
  const { value: overall } = useRead(readOverall);
  const { value: source, ...reading } = useRead(
    useCallback(
      (progress: Progress) => readSummarySource(debtId, progress),
      [debtId],
    ),
  );
  const summary = useMemo(
    () => source && summarize(source, ticks, today),
    [source, ticks, today],
  );
  const top = !debtId && !reading.failed && overall;
  const chapters = useMemo(() => {
    if (summary) {
      return FORMATS[format].chapters(summary, wording);
    }
    return top ? FORMATS[format].opening(top, wording) : [];
  }, [summary, top, format, wording]);
  const excerpts = useMemo(
    () => excerptsOf(chapters.slice(0, shown).map(chapter => chapter())),
    [chapters, shown],
  );
  const title = t('actions.exportSummary');

  if (overall?.rows.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title={t('export.screen.emptyTitle')}
          text={t('export.screen.emptyText')}
        >
          <Button {...addDebt} />
        </EmptyState>
        <UnreadableNotice what="debts" count={overall.unreadable.debts} />
      </Screen>
    );
  }
  const share = summary && <ShareButton summary={summary} format={format} />;
  return (
    <ListScreen
      title={title}
      subtitle={debt ? debt.creditor : t('export.screen.allDebts')}
      // With large text a footer scrolls, and would lie beyond the whole preview.
      footer={!cramped && share}
      items={excerpts}
      keyOf={({ key }) => key}
      renderItem={excerpt => <PreviewCard excerpt={excerpt} />}
      rowHeight={260}
      onEndReached={() =>
        shown < chapters.length && setShown(shown + CHAPTERS_AT_A_TIME)
      }
    >
      <ExportOptions
        oneDebt={!!debtId}
        format={format}
        onFormat={setFormat}
        ticks={ticks}
        onTicks={setTicks}
      />
      {cramped && share}
      <Section title={t('export.screen.preview')}>
        <Text size="caption" ink="neutral">
          {t('export.screen.noPhotos')}
        </Text>
        {!summary && <Loading {...reading} />}
      </Section>
    </ListScreen>
  );
}
