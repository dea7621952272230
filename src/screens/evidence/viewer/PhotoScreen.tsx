import { useLayoutEffect, type ReactNode } from 'react';
import { useWording } from '@/hooks/useWording';
import { useTheme } from '@/theme';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import type { ScreenProps } from '../../components/screenProps';
import { PhotoPlaceholder } from './PhotoPlaceholder';
import { PhotoViewer } from './PhotoViewer';
import { usePhoto } from './usePhoto';

export default function PhotoScreen({
  navigation,
  route,
}: ScreenProps<'Photo'>): ReactNode {
  const { path, title } = route.params;
  const { t } = useWording();
  const { cramped } = useTheme();
  const { photo, missing, onError } = usePhoto(path);
  const heading = t('evidence.photo.title');
  const label = title ? t('evidence.photo.of', { title }) : heading;

  // On iOS, dragging the photo to the right would otherwise swipe the screen away.
  useLayoutEffect(
    () => navigation.setOptions({ gestureEnabled: false }),
    [navigation],
  );

  return (
    <ScreenFrame
      title={heading}
      // Nothing scrolls here, so a long title in large text would leave the photo no room.
      subtitle={cramped ? undefined : title}
      scrolling={(top, bottom) => (
        <>
          {top}
          {photo ? (
            <PhotoViewer photo={photo} label={label} onError={onError} />
          ) : (
            <PhotoPlaceholder missing={missing} />
          )}
          {bottom}
        </>
      )}
    />
  );
}
