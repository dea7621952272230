import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACE } from '@/theme';

interface Scroller {
  /** Scrolls just far enough to show a view. */
  reveal: (view: View | null) => void;
  toTop: () => void;
  /** The field being typed in, which stays in sight when the keyboard takes the room. */
  typingIn: RefObject<View | null>;
}

const ScrollContext = createContext<Scroller | null>(null);

export const useScroller = (): Scroller | null => useContext(ScrollContext);

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Short content sits in the middle, not at the top. */
  centered?: boolean;
  /** No taller than its content. On a phone it would otherwise stretch its sheet or dialog. */
  snug?: boolean;
  /** With no control inside, the keyboard scrolls by focusing the whole. */
  onlyText?: boolean;
}

export function Scroll({
  children,
  style,
  centered,
  snug,
  onlyText,
}: Props): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const typingIn = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });

  const scroller = useMemo((): Scroller => {
    const scrollTo = (_x: number, y: number, _width: number, tall: number) => {
      const { top, height } = shown.current;
      const showsBottom = Math.max(top, y + tall + SPACE.sm - height);
      const showsTop = Math.min(showsBottom, y - SPACE.sm);
      scrollView.current?.scrollTo({ y: showsTop, animated: false });
    };
    return {
      typingIn,
      toTop: () => scrollView.current?.scrollTo({ y: 0, animated: false }),
      reveal: view =>
        content.current && view?.measureLayout(content.current, scrollTo),
    };
  }, []);

  // On iOS the layout event comes before the view has shrunk, when it cannot scroll far enough yet.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scroller.reveal(typingIn.current),
    );
    return () => subscription.remove();
  }, [scroller]);

  return (
    <ScrollView
      ref={scrollView}
      // Otherwise the first tap on a button would only close the keyboard.
      keyboardShouldPersistTaps="handled"
      style={snug && styles.snug}
      contentContainerStyle={centered && styles.centered}
      tabIndex={onlyText ? 0 : undefined}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        shown.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        scroller.reveal(typingIn.current);
      }}
    >
      <View ref={content} collapsable={false} style={style}>
        <ScrollContext value={scroller}>{children}</ScrollContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  snug: { flexGrow: 0 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
