import { useState, type ReactNode } from 'react';
import { debtOf, totalOf, type ImportRow } from '@/domain/import/entries';
import { LIMITS } from '@/domain/records/limits';
import { useAppDispatch } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { importDebts } from '@/store/import/importDebts';
import { Button } from '../components/Button';
import { Spread } from '../components/layout/Spread';
import { ErrorNotice } from '../components/Notice';
import { Text } from '../components/Text';
import { useProgress } from '../components/overlay/useProgress';

interface Props {
  ticked: readonly ImportRow[];
  /** A question about the file is still open. */
  waiting: boolean;
  confirmed: boolean;
  room: number;
  onImported: () => void;
}

/** The "Import" button, under the count and total of what it will add. */
export function ImportAction({
  ticked,
  waiting,
  confirmed,
  room,
  onImported,
}: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const toast = useToast();
  // It stays set after a save, since the button can still be tapped as the screen slides away.
  const [saving, setSaving] = useState(false);
  const { attempt, failure } = useInlineAttempt();
  const withProgress = useProgress();

  const counted = (count: number) => ({ count, total: format.count(count) });
  const noRoom =
    ticked.length > room &&
    t('import.refused.noRoom', {
      limit: format.count(LIMITS.debts),
      room: format.count(room),
    });
  const ready = t('import.preview.ready', counted(ticked.length));
  const total = format.money(totalOf(ticked));
  useAnnouncement(waiting || noRoom ? null : `${ready}: ${total}`);

  const save = (): Promise<void> =>
    attempt(async () => {
      setSaving(true);
      const debts = ticked.map(one => debtOf(one, confirmed));
      await withProgress(
        { title: t('progress.import'), onlyIfSlow: true },
        progress => dispatch(importDebts(debts, progress)),
      ).catch(error => {
        setSaving(false);
        throw error;
      });
      toast(t('import.done', counted(ticked.length)));
      onImported();
    });

  return (
    <>
      <ErrorNotice text={noRoom || failure} />
      {waiting ? (
        <Text center size="caption" ink="neutral">
          {t('import.question.open')}
        </Text>
      ) : (
        <Spread>
          <Text>{ready}</Text>
          <Text bold size="body">
            {total}
          </Text>
        </Spread>
      )}
      <Button
        label={t('import.import')}
        disabled={saving || !!noRoom || ticked.length === 0}
        onPress={save}
      />
    </>
  );
}
