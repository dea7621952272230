import FileArchive from 'lucide-react-native/icons/file-archive';
import { useState, type ReactNode } from 'react';
import { codeSchema } from '@/domain/safety/lock/codeForm';
import { useAppDispatch, useAppSelector } from '@/hooks/store';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import type { PickedFile } from '@/services/files';
import { Refusal } from '@/store/refusal';
import { selectDevice } from '@/store/selectors';
import {
  checkBackup,
  chooseBackup,
  type CheckedBackup,
} from '@/store/safety/backup/check';
import { CodeField } from '../backup/CodeField';
import { useProgress } from '../../components/overlay/useProgress';
import { ViewCodeRow } from '../backup/ViewCodeRow';
import { sizeText } from '../sizeText';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { useEntryForm } from '../../components/form/useEntryForm';
import { Screen } from '../../components/layout/Screen';
import { ErrorNotice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

interface Props {
  file?: PickedFile;
  code: string;
  onChosen: (file: PickedFile) => void;
  onChecked: (backup: CheckedBackup, code: string) => void;
}

export function ChooseBackup({
  file,
  code,
  onChosen,
  onChecked,
}: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const dispatch = useAppDispatch();
  // With a database that will not open, this is the only way to a code that the phone still has.
  const hasCode = useAppSelector(state => !!selectDevice(state).codeVerifier);
  const withProgress = useProgress();
  const { attempt, failure: pickFailure } = useInlineAttempt();
  // A failure is about the file that was tried, and goes when another is chosen.
  const [tried, setTried] = useState<PickedFile>();
  useAnnouncement(file && t('restore.chosen'));

  const form = useEntryForm({
    schema: codeSchema,
    initial: { code },
    draft: null,
    async save(typed) {
      setTried(file);
      if (!file) {
        throw new Refusal(() => t('restore.noFile'));
      }
      const backup = await withProgress(
        { title: t('restore.checking') },
        progress => dispatch(checkBackup(file, typed.code, progress)),
      );
      if (!backup) {
        throw new Refusal(() => t('restore.cancelled'));
      }
      onChecked(backup, typed.code);
    },
  });

  async function choose(): Promise<void> {
    const chosen = await dispatch(chooseBackup());
    if (chosen) {
      onChosen(chosen);
    }
  }

  return (
    <Screen
      title={t('actions.restore')}
      footer={
        <>
          <ErrorNotice text={tried === file ? form.failure : null} />
          <Button label={t('restore.check')} onPress={form.submit} />
        </>
      }
    >
      <Card>
        <Text>{t('restore.intro')}</Text>
        {file && (
          <Row
            icon={FileArchive}
            title={file.name || t('restore.chosen')}
            detail={sizeText(wording, file.size)}
          />
        )}
        <ErrorNotice text={pickFailure} />
        <Button
          kind="secondary"
          label={t('common.chooseFile')}
          onPress={() => attempt(choose)}
        />
        <CodeField form={form} hint={t('restore.codeHint')} />
      </Card>
      {hasCode && (
        <RowCard>
          <ViewCodeRow />
        </RowCard>
      )}
    </Screen>
  );
}
