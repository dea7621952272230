import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Contact } from '@/domain/records';
import { useAppDispatch } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { deleteContact, logMissedCall } from '@/store/contacts/contacts';
import { SPACE } from '@/theme';
import { Button } from '../../components/Button';
import { atLeast, Spread } from '../../components/layout/Spread';
import { Text } from '../../components/Text';

interface Props {
  debtId: string | undefined;
  /** Opens the contact sheet. */
  onLog: (missed: boolean) => Promise<void>;
}

/** Give it the debt's id as its key, so that Undo never reaches another caller's log. */
export function CallActions({ debtId, onLog }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const [missed, setMissed] = useState<Contact[]>([]);
  const last = missed.at(-1);
  const logged =
    last &&
    t('call.missedLogged', {
      count: missed.length,
      time: format.time(last.at),
    });
  useAnnouncement(logged);

  async function logMissed(): Promise<void> {
    if (debtId) {
      setMissed([...missed, await dispatch(logMissedCall(debtId))]);
    } else {
      await onLog(true);
    }
  }

  async function undo(call: Contact): Promise<void> {
    await dispatch(deleteContact(call));
    setMissed(missed.slice(0, -1));
  }

  return (
    <>
      {last && logged && (
        <Spread>
          <Text ink="good" style={styles.logged}>
            {logged}
          </Text>
          <Button
            kind="link"
            label={t('call.undo')}
            onPress={() => attempt(() => undo(last))}
          />
        </Spread>
      )}
      <View style={styles.pair}>
        <Button
          paired
          kind="secondary"
          label={t('contact.missed')}
          onPress={() => attempt(logMissed)}
        />
        <Button
          paired
          label={t('call.log')}
          onPress={() => attempt(() => onLog(false))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  logged: atLeast('60%'),
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
});
