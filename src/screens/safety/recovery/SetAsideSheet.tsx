import Database from 'lucide-react-native/icons/database';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useAppDispatch } from '@/hooks/store';
import { useInlineAttempt } from '@/hooks/useAttempt';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import {
  deleteSetAside,
  saveSetAside,
  type SetAside,
} from '@/store/safety/setAside';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { Sheet } from '../../components/overlay/Sheet';
import { useDialog } from '../../components/overlay/useDialog';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useCode } from '../backup/useCode';
import { useProgress } from '../../components/overlay/useProgress';

interface Props {
  item: SetAside;
  onClose: () => void;
}

/** What a restore or a lost database left outside the record. */
export function SetAsideSheet({ item, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const toast = useToast();
  const getCode = useCode();
  const withProgress = useProgress();
  const { attempt, failure } = useInlineAttempt();

  async function save(): Promise<void> {
    const code = await getCode();
    if (code) {
      const outcome = await withProgress(
        { title: t('setAside.working'), whenFull: t('saving.waiting') },
        progress => dispatch(saveSetAside(item, code, progress)),
      );
      toast(t(`saving.${outcome}`), outcome === 'saved' ? 'success' : 'info');
    }
  }

  async function remove(): Promise<void> {
    const sure = await dialog.confirm({
      title: t('setAside.delete.title'),
      text: t('setAside.delete.text'),
      yes: t('common.delete'),
      destructive: true,
    });
    if (sure) {
      await dispatch(deleteSetAside(item));
      onClose();
      toast(t('setAside.deleted'));
    }
  }

  return (
    <Sheet
      title={t('setAside.title')}
      onClose={() => onClose()}
      footer={
        <>
          <ErrorNotice text={failure} />
          <Button label={t('setAside.save')} onPress={() => attempt(save)} />
          <Button
            kind="danger"
            label={t('common.delete')}
            onPress={() => attempt(remove)}
          />
        </>
      }
    >
      <Text>{t('setAside.text', { moment: format.moment(item.at) })}</Text>
      {item.hasDatabase && (
        <Row icon={Database} title={t('setAside.database')} />
      )}
      {item.files > 0 && (
        <Row
          icon={Images}
          title={t('setAside.files')}
          figure={format.count(item.files)}
        />
      )}
      <Text ink="neutral">{t('setAside.how')}</Text>
    </Sheet>
  );
}
