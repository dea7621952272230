import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import List from 'lucide-react-native/icons/list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactNode } from 'react';
import { debtLimitText } from '@/domain/wording';
import { useAppSelector, useAppStore } from '@/hooks/store';
import { useAttempt } from '@/hooks/useAttempt';
import { useWording } from '@/hooks/useWording';
import { selectIsFull, selectRoomForDebts } from '@/store/selectors';
import { chooseFile } from '@/store/import/chooseFile';
import { partOfProgress, type Progress } from '@/helper/progress';
import { Button } from '../components/Button';
import { RowCard } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/layout/Screen';
import { Loading } from '../components/Loading';
import { ErrorNotice } from '../components/Notice';
import { Row } from '../components/Row';
import { FilePreview, type ChosenFile } from './FilePreview';
import { useProgress } from '../components/overlay/useProgress';
import { usePreviewing } from './usePreviewing';

const TIPS = [
  ['needs', List],
  ['format', FileSpreadsheet],
  ['private', Smartphone],
] as const;

export default function ImportScreen(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const store = useAppStore();
  const withProgress = useProgress();
  const previewOf = usePreviewing();
  const full = useAppSelector(selectIsFull);
  const [file, setFile] = useState<ChosenFile | null>(null);
  const [filesChosen, setFilesChosen] = useState(0);
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = useAttempt(message => {
    setFile(null);
    setFailure(message);
  });

  async function chooseAndRead(progress: Progress): Promise<void> {
    const chosen = await store.dispatch(
      chooseFile(partOfProgress(progress, 0, 0.6)),
    );
    if (chosen) {
      const firstPreview = await previewOf(
        chosen.sheets[chosen.likeliest],
        { answers: {} },
        partOfProgress(progress, 0.6, 1),
      );
      const room = selectRoomForDebts(store.getState());
      setFile({ ...chosen, firstPreview, room });
      setFilesChosen(count => count + 1);
    }
  }

  const choose = (): Promise<void> =>
    attempt(() => {
      setFailure(null);
      setReading(true);
      return withProgress(
        { title: t('progress.readFile'), onlyIfSlow: true },
        chooseAndRead,
      ).finally(() => setReading(false));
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
