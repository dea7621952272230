import type { Ref } from 'react';

/** What the viewer's buttons can ask of the file that is open. */
export interface PageHandle {
  zoomBy(factor: number): void;
  showPage?(page: number): void;
}

export interface PageProps {
  name: string;
  ref: Ref<PageHandle>;
}
