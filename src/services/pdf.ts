import type { ComponentType, Ref } from 'react';

export const MOST_PDF_ZOOM = 8;

export interface PdfHandle {
  showPage(page: number): void;
}

/** Pages count from 1. */
export interface PdfViewProps {
  /** One of the app's own files. */
  path: string;
  password: string;
  /** At 1, a page fills the width. */
  zoom: number;
  onPage: (page: number, count: number) => void;
  /** `locked` means that the password is missing or wrong. */
  onFailure: (reason: 'locked' | 'unreadable') => void;
  ref?: Ref<PdfHandle>;
}

/** Draws a PDF inside the app, filling its parent. It opens none of the PDF's links. */
export type PdfView = ComponentType<PdfViewProps>;

export interface Pdf {
  /** The viewer's code runs only once a PDF is opened. */
  loadView(): Promise<{ PdfView: PdfView }>;
}
