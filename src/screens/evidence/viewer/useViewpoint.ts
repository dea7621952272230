import { useRef, useState, type RefObject } from 'react';
import {
  Animated,
  Platform,
  type GestureResponderEvent,
  type View,
  type ViewProps,
} from 'react-native';
import type { Size } from '@/domain/evidence/drawing';
import { useTheme } from '@/theme';
import {
  moved,
  movementOf,
  opening,
  turnOf,
  WHOLE,
  type Movement,
  type Point,
  type Viewpoint,
} from './viewpoint';

interface Steering {
  stage: Size;
  values: Record<keyof Viewpoint, Animated.Value>;
  /** Returns where that leads. */
  move: (movement: Movement) => Viewpoint;
  stageProps: ViewProps & { ref: RefObject<View | null> };
}

const animated = (value: number): Animated.Value =>
  new Animated.Value(value, {
    useNativeDriver: Platform.select({ native: true, default: false }),
  });

/** Pinching, dragging and swiping. A move only sets animated values, so React draws nothing. */
export function useViewpoint(
  photo: Size,
  onSwipe: (step: number) => void,
): Steering {
  const window = useTheme();
  const [measured, setMeasured] = useState<Size>();
  const stage = measured ?? window;
  const viewpoint = useRef(opening(photo, stage));
  const [values] = useState(() => {
    const { x, y, zoom } = viewpoint.current;
    return { x: animated(x), y: animated(y), zoom: animated(zoom) };
  });
  const ref = useRef<View>(null);
  const centre = useRef<Point>(WHOLE);
  const fingers = useRef<Point[]>([]);
  /** Where the touch began, until a second finger shows that it is no swipe. */
  const swipeStart = useRef<Point>(null);

  function show(next: Viewpoint): Viewpoint {
    viewpoint.current = next;
    values.x.setValue(next.x);
    values.y.setValue(next.y);
    values.zoom.setValue(next.zoom);
    return next;
  }

  const move = (movement: Movement): Viewpoint =>
    show(moved(viewpoint.current, movement, photo, stage));

  function track({ nativeEvent: { touches } }: GestureResponderEvent): void {
    fingers.current = touches.map(({ pageX, pageY }) => ({
      x: pageX - centre.current.x,
      y: pageY - centre.current.y,
    }));
    if (touches.length > 1) {
      swipeStart.current = null;
    }
  }

  const stageProps: Steering['stageProps'] = {
    ref,
    onLayout({ nativeEvent: { layout } }) {
      if (layout.width > 0 && layout.height > 0) {
        setMeasured(layout);
        show(
          measured
            ? moved(viewpoint.current, {}, photo, layout)
            : opening(photo, layout),
        );
      }
    },
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      swipeStart.current = { x: pageX, y: pageY };
      ref.current?.measure((_x, _y, width, height, left, top) => {
        centre.current = { x: left + width / 2, y: top + height / 2 };
        fingers.current = [];
      });
    },
    onResponderStart: track,
    onResponderMove(event) {
      const before = fingers.current;
      track(event);
      move(movementOf(before, fingers.current));
    },
    onResponderRelease({ nativeEvent: { pageX, pageY } }) {
      const start = swipeStart.current;
      const drag = start && { x: pageX - start.x, y: pageY - start.y };
      const step = drag && turnOf(drag, viewpoint.current, photo, stage);
      if (step) {
        onSwipe(step);
      }
    },
  };

  return { stage, values, move, stageProps };
}
