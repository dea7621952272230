// The second half of a double tap would land on whatever the first half brought there. So a
// small invisible view lies over the tapped spot for a moment. It has to be a real view: a text
// input on a phone, and every control in a browser, answers a tap that it is not the responder of.
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { SIZE } from '@/theme';

const DOUBLE_TAP_MS = 500;
/** Longer than an impatient second tap, and shorter than reading a sheet. */
const READING_MS = 900;
const REACH = SIZE.touch / 2;

interface Point {
  x: number;
  y: number;
}

interface Cover {
  /** Absent after a key press or TalkBack's click, which have no place on the screen. */
  spot?: Point;
  ms: number;
}

interface Shield {
  /** Whether a press may act. If so its spot is covered, unless the control `repeats`. */
  admit(event?: GestureResponderEvent, repeats?: boolean): boolean;
  /** Covers the last tap's spot anew, for a sheet or dialog that has just appeared there. */
  renew(): void;
}

const ShieldContext = createContext<Shield | null>(null);

export const useTapShield = (): Shield => useContext(ShieldContext) as Shield;

function spotOf(event?: GestureResponderEvent): Point | undefined {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  return x || y ? { x, y } : undefined;
}

const isNear = (a?: Point, b?: Point): boolean =>
  !!a && !!b && Math.max(Math.abs(a.x - b.x), Math.abs(a.y - b.y)) < REACH;

/** Makes a double tap act once, anywhere in the app. */
export function TapShield({ children }: { children: ReactNode }): ReactNode {
  const frame = useRef<View>(null);
  // Touches are measured from the page's corner, which need not be the app's.
  const [left, setLeft] = useState(0);
  const [top, setTop] = useState(0);
  const [cover, setCover] = useState<Cover>();
  const lastSpot = useRef<Point>(undefined);
  // A touch that began before the view was there still reaches its control, which asks these.
  const covering = useRef<Cover>(undefined);
  const redrawn = useRef(true);

  const shield = useMemo((): Shield => {
    function raise(ms: number): void {
      covering.current = { spot: lastSpot.current, ms };
      redrawn.current = false;
      setCover(covering.current);
    }
    return {
      admit(event, repeats) {
        const spot = spotOf(event);
        if (spot ? isNear(spot, covering.current?.spot) : !redrawn.current) {
          return false;
        }
        lastSpot.current = repeats ? undefined : spot;
        if (!repeats) {
          raise(DOUBLE_TAP_MS);
          frame.current?.measure((_x, _y, _width, _height, x, y) => {
            setLeft(x);
            setTop(y);
          });
        }
        return true;
      },
      renew() {
        if (lastSpot.current) {
          raise(READING_MS);
        }
      },
    };
  }, []);

  // The time counts from the redraw, so that a slow phone does not use it up.
  useLayoutEffect(() => {
    redrawn.current = true;
    covering.current = cover;
    const timer = cover && setTimeout(() => setCover(undefined), cover.ms);
    return () => clearTimeout(timer);
  }, [cover]);

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <ShieldContext value={shield}>{children}</ShieldContext>
      {cover?.spot && (
        <View
          testID="tap-shield"
          collapsable={false}
          style={[
            styles.patch,
            {
              left: cover.spot.x - left - REACH,
              top: cover.spot.y - top - REACH,
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
