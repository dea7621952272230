import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import List from 'lucide-react-native/icons/list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { debtLimitText } from '@/domain/wording';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import {
  selectDebts,
  selectIsFull,
  selectRoomForDebts,
} from '@/store/selectors';
import { chooseFile } from '@/store/import/chooseFile';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import { ErrorNotice } from '../components/Notice';
import { Row } from '../components/Row';
import { FilePreview, type ChosenFile } from './FilePreview';

const TIPS = [
  ['needs', List],
  ['format', FileSpreadsheet],
  ['private', Smartphone],
] as const;

export default function ImportScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const store = useAppStore();
  const full = useAppSelector(selectIsFull);
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [filesChosen, setFilesChosen] = useState(0);
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = useAttempt(message => {
    setFile(null);
    setFailure(message);
  });

  const choose = (): Promise<void> =>
    attempt(async () => {
      setFailure(null);
      setReading(true);
      const chosen = await store
        .dispatch(chooseFile())
        .finally(() => setReading(false));
      if (chosen) {
        const state = store.getState();
        setFile({
          ...chosen,
          saved: selectDebts(state),
          room: selectRoomForDebts(state),
        });
        setFilesChosen(count => count + 1);
      }
    });

  if (file) {
    // Each file starts with its own columns, answers and ticks.
    return <FilePreview key={filesChosen} {...file} onChooseAnother={choose} />;
  }
  const problem = full ? debtLimitText(wording) : failure;
  return (
    <Screen
      title={t('actions.importDebts')}
      footer={
        <>
          <ErrorNotice text={problem} />
          <Button
            icon={FileUp}
            label={t('common.chooseFile')}
            disabled={full}
            onPress={choose}
          />
        </>
      }
    >
      <EmptyState
        title={t('import.start.title')}
        text={t('import.start.text')}
      />
      {reading ? (
        <Loading failed={false} retry={choose} />
      ) : (
        <RowCard>
          {TIPS.map(([tip, icon]) => (
            <Row
              key={tip}
              icon={icon}
              title={t(`import.start.${tip}`)}
              detail={t(`import.start.${tip}Detail`)}
            />
          ))}
        </RowCard>
      )}
    </Screen>
  );
}
