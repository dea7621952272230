import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Animated, Image, PixelRatio, StyleSheet, View } from 'react-native';
import { showableScale, type Size } from '@/domain/evidence/drawing';
import { useWording } from '@/hooks/useWording';
import type { Services } from '@/services';
import { keptPath } from '@/store/keptFiles';
import { themedStyles } from '@/theme';
import { IconButton } from '../../components/Button';
import { useLoaded } from '../useLoaded';
import type { PageProps } from './page';
import { Placeholder } from './Placeholder';
import { useViewpoint } from './useViewpoint';
import { fitOf, isLong } from './viewpoint';

interface Photo extends Size {
  uri: string;
}

interface Props extends PageProps {
  label: string;
  onSwipe: (step: number) => void;
}

// Looking one way slides the photo the other.
const ARROWS = [
  { way: 'left', icon: ArrowLeft, x: 1, y: 0 },
  { way: 'up', icon: ArrowUp, x: 0, y: 1 },
  { way: 'down', icon: ArrowDown, x: 0, y: -1 },
  { way: 'right', icon: ArrowRight, x: -1, y: 0 },
] as const;

async function loadPhoto(
  { files, images }: Services,
  name: string,
): Promise<Photo | null> {
  const path = keptPath(files, name);
  const [uri, size] = await Promise.all([
    files.imageUri(path),
    images.sizeOf(path),
  ]);
  return uri && size ? { uri, ...size } : null;
}

function Zoomable({
  photo,
  label,
  onSwipe,
  onError,
  ref,
}: Props & { photo: Photo; onError: () => void }): ReactNode {
  const { t } = useWording();
  const styles = useStyles();
  const { stage, values, move, stageProps } = useViewpoint(photo, onSwipe);
  // The arrows are for whoever can't drag, so a pinch does not bring them up.
  const [arrows, showArrows] = useState(isLong(photo));
  useImperativeHandle(ref, () => ({
    zoomBy: factor => showArrows(move({ factor }).zoom > 1),
  }));

  // Phones decode an image at the size it is laid out, so it is laid out in full and scaled down.
  const detail = showableScale(photo);
  const points = detail / PixelRatio.get();
  const transform = [
    { translateX: values.x },
    { translateY: values.y },
    { scale: values.zoom },
  ];

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={label}
        style={styles.stage}
        {...stageProps}
      >
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.centred, { transform }]}
        >
          <Image
            source={{ uri: photo.uri }}
            resizeMethod={detail < 1 ? 'resize' : 'none'}
            resizeMode="contain"
            onError={onError}
            style={{
              width: photo.width * points,
              height: photo.height * points,
              transform: [{ scale: fitOf(photo, stage) / points }],
            }}
          />
        </Animated.View>
      </View>
      {arrows && (
        <View style={styles.arrows}>
          {ARROWS.map(({ way, icon, x, y }) => (
            <IconButton
              repeats
              key={way}
              icon={icon}
              label={t(`evidence.zoom.${way}`)}
              onPress={() =>
                move({ x: (x * stage.width) / 2, y: (y * stage.height) / 2 })
              }
            />
          ))}
        </View>
      )}
    </>
  );
}

export function ImagePage(props: Props): ReactNode {
  const photo = useLoaded(loadPhoto, props.name);
  // The file may be damaged past its header.
  const [damaged, setDamaged] = useState(false);
  return photo && !damaged ? (
    <Zoomable {...props} photo={photo} onError={() => setDamaged(true)} />
  ) : (
    <Placeholder missing={photo !== undefined} />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, overflow: 'hidden', pointerEvents: 'box-only' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  arrows: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    backgroundColor: colors.card,
  },
}));
