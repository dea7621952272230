import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { useServices } from '@/hooks/useServices';
import { Layer } from './Layer';
import { OverlayContext, type Overlay } from './useOverlay';

type Pressed = Overlay['lastPressed']['current'];

interface OpenOverlay {
  key: number;
  content: ReactNode;
}

/** Stacks sheets and dialogs in the React tree, where a toast or the lock can cover them. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { screenReader } = useServices();
  const [entries, setEntries] = useState<OpenOverlay[]>([]);
  const lastPressed = useRef<Pressed>(null);
  const returnTo = useRef<Pressed>(null);

  const overlay = useMemo((): Overlay => {
    let nextKey = 0;
    const showing = new Set<Promise<unknown>>();
    const show: Overlay['present'] = draw =>
      new Promise(resolve => {
        const key = nextKey++;
        const opener = lastPressed.current;
        const content = draw(result => {
          returnTo.current = lastPressed.current = opener;
          setEntries(open => open.filter(entry => entry.key !== key));
          resolve(result);
        });
        // When this takes the place of another, the focus belongs here.
        returnTo.current = null;
        Keyboard.dismiss();
        // It is about the step before, and would cover a field or an answer.
        Toast.hide();
        setEntries(open => [...open, { key, content }]);
      });
    return {
      lastPressed,
      present(draw) {
        const shown = show(draw);
        showing.add(shown);
        shown.then(() => showing.delete(shown));
        return shown;
      },
      async whenClear() {
        while (showing.size > 0) {
          await Promise.all(showing);
        }
      },
    };
  }, []);

  useEffect(() => {
    if (returnTo.current?.current) {
      screenReader.focus(returnTo.current.current);
    }
    returnTo.current = null;
  }, [entries, screenReader]);

  return (
    <OverlayContext value={overlay}>
      <View style={styles.host}>
        <Layer covered={entries.length > 0}>{children}</Layer>
        {entries.map(({ key, content }, index) => (
          <Layer key={key} covered={index < entries.length - 1}>
            {content}
          </Layer>
        ))}
      </View>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
