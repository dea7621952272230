import type { ReactNode } from 'react';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Scroll } from './Scroll';

interface Props extends FrameProps {
  /** The cards hold no control. */
  onlyText?: boolean;
}

/** A header on the blue band, cards that scroll, and an optional footer. */
export function Screen({ onlyText, ...frame }: Props): ReactNode {
  return (
    <ScreenFrame
      {...frame}
      scrolling={(top, bottom) => (
        <Scroll onlyText={onlyText}>
          {top}
          {bottom}
        </Scroll>
      )}
    />
  );
}
