import { lazy, Suspense, useSyncExternalStore, type ReactElement } from 'react';
import App from '../App';
import { DatePicker } from './browser/DatePicker';
import type { PreviewServices } from './browser/services';
import { choices, useCell } from './browser/state';

const Panel = lazy(() => import('./panel/Panel'));

// A phone on its side is wide, but not this tall.
const wideWindow = matchMedia('(min-width: 840px) and (min-height: 520px)');

function onResize(listener: () => void) {
  wideWindow.addEventListener('change', listener);
  return () => wideWindow.removeEventListener('change', listener);
}

export function Preview({
  services,
}: {
  services: PreviewServices;
}): ReactElement {
  const wide = useSyncExternalStore(onResize, () => wideWindow.matches);
  const textScale = useCell(choices.textScale);
  return (
    <div className={wide ? 'desk wide' : 'desk'}>
      <main id="app">
        <App
          services={services}
          DatePicker={DatePicker}
          textScale={textScale}
        />
      </main>
      {wide && (
        <Suspense>
          <Panel services={services} />
        </Suspense>
      )}
    </div>
  );
}
