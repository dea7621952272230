import Share from 'lucide-react-native/icons/share-2';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { FORMATS, type Format } from '@/domain/export/formats';
import { summarize, type Summary } from '@/domain/export/summary';
import { useAppDispatch, useDebt, useToday } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useRead } from '@/hooks/useRead';
import { useWording } from '@/hooks/useWording';
import { readSummarySource, shareSummary } from '@/store/export/summary';
import { useTheme } from '@/theme';
import type { Ticks } from '@/domain/records/entryKind';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { ListScreen } from '../components/layout/ListScreen';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import { ErrorNotice, UnreadableNotice } from '../components/Notice';
import type { ScreenProps } from '../components/screenProps';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { useAddDebt } from '../components/debt/useAddDebt';
import { ExportOptions } from './ExportOptions';
import { excerptsOf, PreviewCard } from './PreviewCard';

const FRAME_MS = 17;

interface ShareProps {
  summary: Summary;
  format: Format;
}

function ShareButton({ summary, format }: ShareProps): ReactNode {
  const wording = useWording();
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const { attempt, failure } = useInlineAttempt();

  async function share(): Promise<void> {
    setBusy(true);
    // Wording a large record holds up drawing, so the busy label goes first.
    await new Promise<void>(resolve => setTimeout(resolve, FRAME_MS));
    await dispatch(shareSummary(summary, format, wording)).finally(() =>
      setBusy(false),
    );
  }

  return (
    <>
      <ErrorNotice text={failure} />
      <Button
        icon={Share}
        label={wording.t(`export.screen.${busy ? 'preparing' : 'share'}`)}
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
  const { value: source, ...reading } = useRead(
    useCallback(() => readSummarySource(debtId), [debtId]),
  );
  const summary = useMemo(
    () => source && summarize(source, ticks, today),
    [source, ticks, today],
  );
  const excerpts = useMemo(
    () => excerptsOf(summary ? FORMATS[format].sections(summary, wording) : []),
    [summary, format, wording],
  );
  const title = t('actions.exportSummary');

  if (summary?.debts.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          title={t('export.screen.emptyTitle')}
          text={t('export.screen.emptyText')}
        >
          <Button {...addDebt} />
        </EmptyState>
        <UnreadableNotice what="debts" count={summary.unreadable.debts} />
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
          {t(`export.screen.shown.${format}`)}
        </Text>
        {!summary && <Loading {...reading} />}
      </Section>
    </ListScreen>
  );
}
