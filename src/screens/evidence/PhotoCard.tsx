import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { LIMITS } from '@/domain/records/limits';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useWording } from '@/hooks/useWording';
import {
  chooseImage,
  takePhoto,
  type PhotoProblem,
} from '@/store/evidence/evidence';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Icon } from '../components/Icon';
import { Spread } from '../components/layout/Spread';
import { Notice } from '../components/Notice';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { PhotoPlaceholder } from './viewer/PhotoPlaceholder';
import { usePhoto } from './viewer/usePhoto';
import type { PhotoField } from './usePhotoField';

function Preview({
  path,
  onPress,
}: {
  path: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { photo, missing, onError } = usePhoto(path);
  return photo ? (
    <Touchable onPress={onPress} style={styles.preview}>
      <Image
        aria-hidden
        source={{ uri: photo.uri }}
        resizeMode="contain"
        onError={onError}
        style={styles.image}
      />
      <View style={styles.caption}>
        <Icon of={ZoomIn} />
        <Text bold ink="brand">
          {t('evidence.photo.view')}
        </Text>
      </View>
    </Touchable>
  ) : (
    <PhotoPlaceholder missing={missing} />
  );
}

function ProblemNotice({ problem }: { problem: PhotoProblem }): ReactNode {
  const { t } = useWording();
  const { shell } = useServices();
  const toast = useToast();
  const text = t(`evidence.problem.${problem.type}`, {
    megabytes: LIMITS.fileBytes / 1e6,
  });
  useAnnouncement(text);
  const settings = {
    label: t('common.openSettings'),
    onPress: () =>
      shell
        .openSettings()
        .catch(() => toast(t('evidence.noSettings'), 'error')),
  };
  const permanent = problem.type === 'refused' && problem.permanent;
  return (
    <Notice tone="caution" text={text} actions={permanent ? [settings] : []} />
  );
}

interface Props {
  field: PhotoField;
  onView: (path: string) => void;
}

export function PhotoCard({ field, onView }: Props): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { path, problem, busy, add, remove } = field;

  return (
    <Card>
      {busy && <PhotoPlaceholder />}
      {!busy && path && (
        <Preview key={path} path={path} onPress={() => onView(path)} />
      )}
      {problem && <ProblemNotice problem={problem} />}
      {!path && !problem && (
        <Text size="caption" ink="neutral">
          {t('evidence.photo.hint')}
        </Text>
      )}
      <Spread style={styles.actions}>
        <Button
          kind="link"
          icon={Camera}
          label={t(path ? 'evidence.photo.replace' : 'evidence.photo.add')}
          onPress={() => add(takePhoto())}
        />
        <Button
          kind="link"
          icon={ImageIcon}
          label={t('evidence.photo.choose')}
          onPress={() => add(chooseImage())}
        />
        {path && (
          <Button
            kind="link"
            icon={X}
            label={t('evidence.photo.remove')}
            onPress={remove}
          />
        )}
      </Spread>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: {
    padding: SPACE.sm,
    gap: SPACE.sm,
    borderRadius: RADIUS.card,
    backgroundColor: colors.tint.brand,
  },
  image: { height: 160 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  // The links' touch targets are taller than their words.
  actions: { marginTop: -SPACE.xs, marginBottom: -SPACE.sm },
}));
