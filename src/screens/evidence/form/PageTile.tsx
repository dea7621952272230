import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Thumbnail } from '../Thumbnail';
import { useViewer } from '../viewer/useViewer';
import type { Pages } from './usePages';

interface Props {
  pages: Pages;
  index: number;
  width: number;
  /** Shows the buttons that move and remove it. */
  arranging: boolean;
}

const STEPS = [
  { places: -1, icon: ArrowLeft, label: 'evidence.page.earlier' },
  { places: 1, icon: ArrowRight, label: 'evidence.page.later' },
] as const;

export function PageTile({ pages, index, width, arranging }: Props): ReactNode {
  const { t } = useWording();
  const { screenReader } = useServices();
  const styles = useStyles();
  const view = useViewer();
  const { names } = pages;
  const name = names[index];
  const page = index + 1;

  function move(places: -1 | 1): void {
    pages.move(name, places);
    screenReader.announce(
      t('evidence.viewer.page', { page: page + places, total: names.length }),
    );
  }

  return (
    <View>
      <Touchable
        aria-label={t('evidence.page.view', { page })}
        onPress={() => view(names, index)}
      >
        <Thumbnail name={name} width={width} />
        <View style={[styles.disc, styles.number]}>
          <Text bold size="caption" ink="onSolid">
            {page}
          </Text>
        </View>
      </Touchable>
      {(arranging || names.length === 1) && (
        <Touchable
          aria-label={t('evidence.page.remove', { page })}
          onPress={() => pages.remove(name)}
          style={styles.remove}
        >
          <View style={[styles.disc, styles.cross]}>
            <Icon of={X} ink="onSolid" size={16} />
          </View>
        </Touchable>
      )}
      {arranging && (
        <View style={styles.steps}>
          {STEPS.map(({ places, icon, label }) => (
            <IconButton
              round
              key={places}
              icon={icon}
              label={t(label, { page })}
              disabled={!names[index + places]}
              onPress={() => move(places)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  disc: {
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
  number: {
    position: 'absolute',
    right: SPACE.xs,
    bottom: SPACE.xs,
    minWidth: 24 * scale,
    padding: 3,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACE.xs,
  },
  cross: { padding: SPACE.xs },
  steps: { flexDirection: 'row', justifyContent: 'space-around' },
}));
