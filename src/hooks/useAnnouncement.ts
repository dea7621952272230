import { useEffect } from 'react';
import { useServices } from './useServices';

/** Has a screen reader say `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announce(message);
    }
  }, [message, screenReader]);
}
