import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { filesOf, type History } from '@/domain/records';
import { useAppDispatch, useAppStore } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import {
  shareFiles,
  type Copies,
  type ItemFiles,
} from '@/store/evidence/shareFiles';
import { selectIsLocked } from '@/store/selectors';
import { Button, type ButtonKind } from '../components/Button';
import { useDialog } from '../components/overlay/useDialog';

interface Props {
  kind: ButtonKind;
  items: () => ItemFiles[];
}

/** How many of the files that are left out a dialog names. */
const NAMED = 5;

export function ShareFiles({ kind, items }: Props): ReactNode {
  const { t } = useWording();
  const navigation = useNavigation();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const dialog = useDialog();
  const [copying, setCopying] = useState(false);

  async function mayShare({ paths, leftOut }: Copies): Promise<boolean> {
    setCopying(false);
    // Copying takes a while, and the share sheet must not open over another screen or the lock.
    if (!navigation.isFocused() || selectIsLocked(store.getState())) {
      return false;
    }
    if (leftOut.length === 0) {
      return true;
    }
    const names =
      leftOut.length > NAMED ? [...leftOut.slice(0, NAMED), '…'] : leftOut;
    const message = {
      title: t('evidence.share.leftOut', { count: leftOut.length }),
      text: names.join('\n'),
    };
    return paths.length > 0
      ? dialog.confirm({ ...message, yes: t('evidence.share.rest') })
      : dialog.tell(message).then(() => false);
  }

  function share(): Promise<void> {
    setCopying(true);
    return dispatch(
      shareFiles(items(), t('evidence.link.label'), mayShare),
    ).finally(() => setCopying(false));
  }

  return (
    <Button
      kind={kind}
      icon={Share}
      label={t(copying ? 'evidence.share.preparing' : 'evidence.share.action')}
      onPress={() => attempt(share)}
    />
  );
}

/** Shares the files of all of a debt's evidence. */
export function ShareAllFiles({ history }: { history: History }): ReactNode {
  const items = (): ItemFiles[] =>
    [...history.evidence.records]
      .sort((a, b) => a.number - b.number)
      .map(evidence => ({
        evidence,
        files: filesOf(history.attachments.records, evidence.id),
      }));
  return <ShareFiles kind="link" items={items} />;
}

export function hasFilesToShare({ evidence, attachments }: History): boolean {
  const owners = new Set(attachments.records.map(({ entryId }) => entryId));
  return evidence.records.some(({ id }) => owners.has(id));
}
