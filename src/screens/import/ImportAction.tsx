import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { debtOf, type DebtEntry } from '@/domain/import/entries';
import { LIMITS } from '@/domain/records/limits';
import { useAppDispatch } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import { importDebts } from '@/store/import/importDebts';
import { Button } from '../components/Button';
import { ErrorNotice } from '../components/Notice';
import type { ScreenProps } from '../components/screenProps';
import { Text } from '../components/Text';

interface Props {
  /** The ticked rows. */
  entries: readonly DebtEntry[];
  unreadable: number;
  /** A question about the file is still open. */
  waiting: boolean;
  confirmed: boolean;
  room: number;
}

/** The "Import" button, under a line that says what it will do. */
export function ImportAction({
  entries,
  unreadable,
  waiting,
  confirmed,
  room,
}: Props): ReactNode {
  const { t, format } = useWording();
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [failure, setFailure] = useState<string | null>(null);
  // It stays set after a save, since the button can still be tapped as the screen slides away.
  const [saving, setSaving] = useState(false);
  const attempt = useAttempt(message => {
    setSaving(false);
    setFailure(message);
  });

  const counted = (count: number) => ({ count, total: format.count(count) });
  const noRoom =
    entries.length > room &&
    t('import.refused.noRoom', {
      limit: format.count(LIMITS.debts),
      room: format.count(room),
    });
  const outlook = waiting
    ? t('import.question.open')
    : [
        t('import.preview.ready', counted(entries.length)),
        unreadable > 0 && t('import.preview.unreadable', counted(unreadable)),
      ]
        .filter(Boolean)
        .join(' ');
  useAnnouncement(waiting || noRoom ? null : outlook);

  const save = (): Promise<void> =>
    attempt(async () => {
      setFailure(null);
      setSaving(true);
      await dispatch(importDebts(entries.map(one => debtOf(one, confirmed))));
      toast(t('import.done', counted(entries.length)));
      navigation.popTo('Tabs', { screen: 'Debts' });
    });

  return (
    <>
      <ErrorNotice text={noRoom || failure} />
      {!noRoom && (
        <Text center size="caption" ink="neutral">
          {outlook}
        </Text>
      )}
      <Button
        label={t('import.import')}
        disabled={saving || !!noRoom || entries.length === 0}
        onPress={save}
      />
    </>
  );
}
