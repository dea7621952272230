import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gapsIn } from '@/domain/safety/backup/contents';
import { tallyOf } from '@/domain/safety/backup/tally';
import { useAppDispatch } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import type { CheckedBackup } from '@/store/safety/backup/check';
import { restoreBackup } from '@/store/safety/backup/restore';
import { gapsText } from '../backup/gapsText';
import { useProgress } from '../../components/overlay/useProgress';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/layout/Columns';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { useDialog } from '../../components/overlay/useDialog';
import { Text } from '../../components/Text';
import { TallyPanel } from './TallyPanel';

interface Props {
  backup: CheckedBackup;
  /** The restore was cancelled or has failed. */
  onDropped: () => void;
}

function Consequence({ replaces }: Pick<CheckedBackup, 'replaces'>): ReactNode {
  const { t } = useWording();
  if (typeof replaces === 'string') {
    return (
      replaces === 'unreadable' && (
        <Notice text={t('restore.replaces.unreadable')} />
      )
    );
  }
  const count = replaces.leftOut;
  return (
    <>
      <Notice tone="caution" text={t('restore.replaces.everything')} />
      {count > 0 && (
        <Notice
          tone="caution"
          text={t('restore.replaces.uncounted', { count })}
        />
      )}
    </>
  );
}

/** What a checked backup holds, beside what it will replace. */
export function ConfirmRestore({ backup, onDropped }: Props): ReactNode {
  const wording = useWording();
  const { t, format } = wording;
  // Its `t` speaks the language of the moment, which a restore may change.
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const withProgress = useProgress();
  const dialog = useDialog();
  const toast = useToast();
  const attempt = useAttempt(text =>
    dialog.tell({ title: t('restore.failed'), text }),
  );
  useAnnouncement(t('restore.sound'));

  // Coming from Setup or Recovery, this screen has already given way to Home.
  const [restored, setRestored] = useState(false);
  useEffect(() => {
    if (restored) {
      navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    }
  }, [navigation, restored]);

  async function restore(): Promise<void> {
    const finished = await withProgress(
      { title: t('restore.working') },
      progress => dispatch(restoreBackup(backup, progress)),
    ).catch(error => {
      // Failed or cancelled, the unpacked backup is gone.
      onDropped();
      throw error;
    });
    // Otherwise the recovery screen has taken over, and explains.
    if (finished) {
      setRestored(true);
      toast(i18n.t('restore.done'));
    }
  }

  const { contents, photos, replaces } = backup;
  const gaps = gapsText(wording, gapsIn(contents, photos.size));
  return (
    <Screen
      title={t('actions.restore')}
      footer={
        <>
          <Button
            label={t('restore.restore')}
            onPress={() => attempt(restore)}
          />
          <Button
            kind="secondary"
            label={t('common.cancel')}
            onPress={onDropped}
          />
        </>
      }
    >
      <Card>
        <Text heading={2} size="body">
          {t('restore.sound')}
        </Text>
        {!!backup.name && <Text>{backup.name}</Text>}
        <Text ink="neutral">
          {t('restore.madeAt', { moment: format.moment(contents.createdAt) })}
        </Text>
        {!!gaps && <Notice tone="caution" text={gaps} />}
        <Consequence replaces={replaces} />
        <Columns>
          <TallyPanel
            title={t('restore.inBackup')}
            tone="brand"
            tally={tallyOf(contents.records, photos.size)}
          />
          {typeof replaces !== 'string' && (
            <TallyPanel
              title={t('restore.onPhone')}
              tone="neutral"
              tally={replaces.tally}
            />
          )}
        </Columns>
        <Text size="caption" ink="neutral">
          {t('restore.alsoHolds')}
        </Text>
      </Card>
    </Screen>
  );
}
