import type { Work } from '@/helper/progress';
import type { Wording } from '../wording';
import type { Chapter } from './blocks';
import { csvChapters, csvOpening, toCsv } from './csv';
import { toHtml } from './html';
import { openingChapters, reportChapters, textChapters } from './sections';
import type { Overall, Summary } from './summary';
import { toText } from './text';

export const FORMAT_NAMES = ['text', 'csv', 'pdf'] as const;
export type Format = (typeof FORMAT_NAMES)[number];

interface Writer {
  extension: string;
  mimeType: string;
  /** What the user is shown before sharing. */
  chapters: (summary: Summary, wording: Wording) => Chapter[];
  /** The first of those, which need no history. */
  opening: (overall: Overall, wording: Wording) => Chapter[];
  /** For a PDF, the HTML that is printed. */
  content: (summary: Summary, wording: Wording) => Work<string>;
}

export const FORMATS: Record<Format, Writer> = {
  text: {
    extension: 'txt',
    mimeType: 'text/plain',
    chapters: textChapters,
    opening: openingChapters,
    content: toText,
  },
  csv: {
    extension: 'csv',
    mimeType: 'text/csv',
    chapters: csvChapters,
    opening: csvOpening,
    content: toCsv,
  },
  pdf: {
    extension: 'pdf',
    mimeType: 'application/pdf',
    chapters: reportChapters,
    opening: openingChapters,
    content: toHtml,
  },
};
