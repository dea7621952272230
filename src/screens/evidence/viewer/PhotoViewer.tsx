import { useRef, useState, type ReactNode } from 'react';
import {
  Image,
  PixelRatio,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { themedStyles, useTheme } from '@/theme';
import type { Photo } from './usePhoto';
import {
  fitOf,
  moved,
  movementOf,
  WHOLE,
  type Movement,
  type Point,
  type Size,
} from './viewpoint';
import { ZoomControls } from './ZoomControls';

interface Props {
  photo: Photo;
  label: string;
  onError: () => void;
}

/** Android refuses to draw a bitmap of over 100 MB, at four bytes a pixel. */
const MOST_PIXELS = 20_000_000;

export function PhotoViewer({ photo, label, onError }: Props): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const [stage, setStage] = useState<Size>(theme);
  const [{ zoom, x, y }, setViewpoint] = useState(WHOLE);
  const view = useRef<View>(null);
  const centre = useRef<Point>(WHOLE);
  const fingers = useRef<Point[]>([]);

  const move = (movement: Movement): void =>
    setViewpoint(from => moved(from, movement, photo, stage));

  function track({ nativeEvent }: GestureResponderEvent): void {
    fingers.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - centre.current.x,
      y: pageY - centre.current.y,
    }));
  }

  // Phones decode an image at the size it is laid out, so it is laid out in full and scaled down.
  const detail = Math.min(
    1,
    Math.sqrt(MOST_PIXELS / (photo.width * photo.height)),
  );
  const points = detail / PixelRatio.get();
  const scale = (fitOf(photo, stage) * zoom) / points;

  return (
    <>
      <View
        ref={view}
        accessible
        role="img"
        aria-label={label}
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) => {
          setStage(layout);
          setViewpoint(from => moved(from, {}, photo, layout));
        }}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() =>
          view.current?.measure((_x, _y, width, height, left, top) => {
            centre.current = { x: left + width / 2, y: top + height / 2 };
            fingers.current = [];
          })
        }
        onResponderStart={track}
        onResponderMove={event => {
          const before = fingers.current;
          track(event);
          move(movementOf(before, fingers.current));
        }}
      >
        <Image
          source={{ uri: photo.uri }}
          resizeMethod={detail < 1 ? 'resize' : 'none'}
          resizeMode="contain"
          onError={onError}
          style={{
            width: photo.width * points,
            height: photo.height * points,
            transform: [{ translateX: x }, { translateY: y }, { scale }],
          }}
        />
      </View>
      <ZoomControls zoom={zoom} stage={stage} onMove={move} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-only',
    backgroundColor: colors.tint.neutral,
  },
}));
