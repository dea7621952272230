import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isPdf } from '@/domain/records';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { RADIUS, SPACE, themedStyles } from '@/theme';
import { IconButton } from '../../components/Button';
import { Footer } from '../../components/layout/Footer';
import { Sheet } from '../../components/overlay/Sheet';
import { Text } from '../../components/Text';
import { ImagePage } from './ImagePage';
import type { PageHandle } from './page';
import { PdfPages } from './PdfPages';

interface Props {
  names: string[];
  start: number;
  onClose: () => void;
}

/** The place inside the open file. Only a PDF that has loaded knows its total. */
const AT_START = { page: 1, total: 0 };

export function ViewerSheet({ names, start, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { screenReader } = useServices();
  const styles = useStyles();
  const file = useRef<PageHandle>(null);
  const [index, setIndex] = useState(start);
  const [inside, setInside] = useState(AT_START);
  const name = names[index];

  const titleAt = (at: number): string =>
    t(`evidence.viewer.${names.some(isPdf) ? 'file' : 'page'}`, {
      page: at + 1,
      total: names.length,
    });
  const staysInside = (step: number): boolean =>
    inside.page + step >= 1 && inside.page + step <= inside.total;

  function turn(step: number): void {
    if (staysInside(step)) {
      const page = inside.page + step;
      file.current?.showPage?.(page);
      screenReader.announce(t('evidence.viewer.page', { ...inside, page }));
    } else if (names[index + step]) {
      setIndex(index + step);
      setInside(AT_START);
      screenReader.announce(titleAt(index + step));
    }
  }

  const turner = (step: number): ReactNode => (
    <IconButton
      round
      repeats
      icon={step < 0 ? ChevronLeft : ChevronRight}
      label={t(`evidence.viewer.${step < 0 ? 'previous' : 'next'}`)}
      disabled={!staysInside(step) && !names[index + step]}
      onPress={() => turn(step)}
    />
  );
  const zoomer = (factor: number): ReactNode => (
    <IconButton
      round
      repeats
      icon={factor < 1 ? ZoomOut : ZoomIn}
      label={t(`evidence.zoom.${factor < 1 ? 'out' : 'in'}`)}
      onPress={() => file.current?.zoomBy(factor)}
    />
  );

  return (
    <Sheet tall title={titleAt(index)} onClose={onClose}>
      <View key={name} style={styles.stage}>
        {isPdf(name) ? (
          <PdfPages
            ref={file}
            name={name}
            onPage={(page, total) => setInside({ page, total })}
          />
        ) : (
          <ImagePage
            ref={file}
            name={name}
            label={titleAt(index)}
            onSwipe={turn}
          />
        )}
        {inside.total > 1 && (
          <View style={styles.place}>
            <Text bold size="caption" ink="onSolid">
              {t('evidence.viewer.page', inside)}
            </Text>
          </View>
        )}
      </View>
      <Footer style={styles.bar}>
        {turner(-1)}
        {zoomer(1 / 2)}
        {zoomer(2)}
        {turner(1)}
      </Footer>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.tint.neutral },
  place: {
    position: 'absolute',
    bottom: SPACE.sm,
    alignSelf: 'center',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    paddingVertical: SPACE.xs,
  },
}));
