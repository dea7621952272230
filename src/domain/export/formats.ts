import type { Wording } from '../wording';
import type { Section } from './blocks';
import { csvSections, toCsv } from './csv';
import { toHtml } from './html';
import { reportSections, textSections } from './sections';
import type { Summary } from './summary';
import { toText } from './text';

export const FORMAT_NAMES = ['text', 'csv', 'pdf'] as const;
export type Format = (typeof FORMAT_NAMES)[number];

interface Writer {
  extension: string;
  mimeType: string;
  /** What the user is shown before sharing. */
  sections: (summary: Summary, wording: Wording) => Section[];
  /** For a PDF, the HTML that is printed. */
  content: (summary: Summary, wording: Wording) => string;
}

export const FORMATS: Record<Format, Writer> = {
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    sections: textSections,
    content: toText,
  },
  csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    sections: csvSections,
    content: toCsv,
  },
  pdf: {
    extension: 'pdf',
    mimeType: 'application/pdf',
    sections: reportSections,
    content: toHtml,
  },
};
