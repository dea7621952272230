import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { THUMBNAIL } from '@/domain/evidence/drawing';
import { isPdf } from '@/domain/records';
import { useWording } from '@/hooks/useWording';
import type { Services } from '@/services';
import { thumbnailUri } from '@/store/evidence/images';
import { keptPath } from '@/store/keptFiles';
import { RADIUS, SPACE, themedStyles, useTheme } from '@/theme';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useLoaded } from './useLoaded';

interface Props {
  name: string;
  width: number;
}

/** The room that the letters "PDF" need. */
const LABEL_WIDTH = 36;

/** A PDF's address only shows that it is there. */
const uriOf = (services: Services, name: string): Promise<string | null> =>
  isPdf(name)
    ? services.files.imageUri(keptPath(services.files, name))
    : thumbnailUri(services, name);

/** A kept file as a small page. It never draws the file itself. */
export function Thumbnail({ name, width }: Props): ReactNode {
  const { t } = useWording();
  const { scale, stacked } = useTheme();
  const styles = useStyles();
  const uri = useLoaded(uriOf, name);
  const height = (width * THUMBNAIL.height) / THUMBNAIL.width;
  const iconSize = Math.min(32, width / 2);
  const pdf = !!uri && isPdf(name);

  return (
    <View
      aria-hidden
      style={[styles.page, pdf && styles.pdf, { width, height }]}
    >
      {uri === null && <Icon of={ImageOff} ink="neutral" size={iconSize} />}
      {pdf && <Icon of={FileText} size={iconSize} />}
      {pdf && !stacked && width >= LABEL_WIDTH * scale && (
        <Text bold size="caption" ink="brand">
          {t('evidence.pdf')}
        </Text>
      )}
      {!!uri && !pdf && (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs / 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.divider,
    backgroundColor: colors.tint.neutral,
  },
  pdf: { backgroundColor: colors.tint.brand },
}));
