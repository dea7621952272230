import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWording } from '@/hooks/useWording';
import { SIZE, SPACE, themedStyles } from '@/theme';
import { IconButton } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';
import { Text } from '../../components/Text';
import type { Movement, Size } from './viewpoint';

// Looking one way slides the photo the other.
const ARROWS = [
  { way: 'left', icon: ArrowLeft, x: 1, y: 0 },
  { way: 'up', icon: ArrowUp, x: 0, y: 1 },
  { way: 'down', icon: ArrowDown, x: 0, y: -1 },
  { way: 'right', icon: ArrowRight, x: -1, y: 0 },
] as const;

interface Props {
  zoom: number;
  stage: Size;
  onMove: (movement: Movement) => void;
}

/** Buttons for everything that pinching and dragging do. */
export function ZoomControls({ zoom, stage, onMove }: Props): ReactNode {
  const { t, format } = useWording();
  const styles = useStyles();
  return (
    <Footer style={styles.bar}>
      <View style={styles.group}>
        <IconButton
          repeats
          round
          icon={ZoomOut}
          label={t('evidence.zoom.out')}
          onPress={() => onMove({ factor: 1 / 2 })}
        />
        <Text bold size="body">
          {t('evidence.zoom.level', {
            percent: format.count(Math.round(zoom * 100)),
          })}
        </Text>
        <IconButton
          repeats
          round
          icon={ZoomIn}
          label={t('evidence.zoom.in')}
          onPress={() => onMove({ factor: 2 })}
        />
      </View>
      <View style={styles.group}>
        {zoom > 1 ? (
          ARROWS.map(({ way, icon, x, y }) => (
            <IconButton
              repeats
              round
              key={way}
              icon={icon}
              label={t(`evidence.zoom.${way}`)}
              onPress={() =>
                onMove({ x: (x * stage.width) / 2, y: (y * stage.height) / 2 })
              }
            />
          ))
        ) : (
          <Text center size="caption" ink="neutral" style={styles.hint}>
            {t('evidence.zoom.hint')}
          </Text>
        )}
      </View>
    </Footer>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    paddingVertical: SPACE.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 5 * SIZE.touch,
    minHeight: SIZE.touch,
  },
  hint: { flex: 1 },
}));
