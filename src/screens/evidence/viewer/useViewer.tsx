import { useAttempt } from '@/hooks/useAttempt';
import { useOverlay } from '../../components/overlay/useOverlay';

/** Opens kept files for reading, at the one with that index. It is a sheet, so that it opens above any form. */
export function useViewer(): (names: string[], start: number) => void {
  const { present } = useOverlay();
  const attempt = useAttempt();
  return (names, start) =>
    attempt(async () => {
      const { ViewerSheet } = await import('./ViewerSheet');
      await present(close => (
        <ViewerSheet names={names} start={start} onClose={close} />
      ));
    });
}
