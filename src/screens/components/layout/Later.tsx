import { useDeferredValue, type ReactNode } from 'react';

interface Props {
  /** Draws at once, for a screen that opens on something inside. */
  now?: boolean;
  children: ReactNode;
}

/** For the lower part of a screen. It is drawn just after the top, which so shows sooner. */
export function Later({ now = false, children }: Props): ReactNode {
  return useDeferredValue(true, now) && children;
}
