import { useRef } from 'react';
import { useOverlay, type Overlay } from './useOverlay';

/** Shows a sheet. While it is open a second call does nothing, so a double tap cannot stack two. */
export function useSheet(): Overlay['present'] {
  const { present } = useOverlay();
  const open = useRef(false);
  return async draw => {
    if (open.current) {
      return undefined;
    }
    open.current = true;
    const result = await present(draw);
    open.current = false;
    return result;
  };
}
