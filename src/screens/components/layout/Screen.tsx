import type { ReactElement, ReactNode } from 'react';
import { ScreenFrame, type FrameProps } from './ScreenFrame';
import { Scroll } from './Scroll';

const scrolling = (top: ReactElement, bottom: ReactElement): ReactNode => (
  <Scroll>
    {top}
    {bottom}
  </Scroll>
);

/** A header on the blue band, cards that scroll, and an optional footer. */
export function Screen(props: FrameProps): ReactNode {
  return <ScreenFrame {...props} scrolling={scrolling} />;
}
