// What an export says, in plain text, before a format lays it out.
import { eachInTurn, mapping, type Work } from '@/helper/progress';

export type Fact = [label: string, value: string];

export interface FactGroup {
  title: string;
  facts: Fact[];
  doubtful?: boolean;
}

export interface Column {
  heading: string;
  /** A percentage of the page's width. Columns without one share the rest. */
  width?: number;
  /** Outside a table, an amount or a day is named by its heading. */
  holds?: 'amount' | 'day';
}

export interface TableHead {
  caption: string;
  columns: Column[];
}

export interface RowBlock {
  kind: 'row';
  /** Rows that follow one another with the same head make a table. */
  head: TableHead;
  cells: string[];
  /** Further lines, under the last cell. */
  more?: string[];
}

type Voice = 'title' | 'heading' | 'notice' | 'remark';

export type Block =
  | { kind: Voice; text: string }
  | { kind: 'passage'; title: string; text: string }
  | { kind: 'details'; title?: string; facts: Fact[] }
  | { kind: 'facts'; groups: FactGroup[] }
  | RowBlock;

/** Worded only when it is called, so that a preview pays for what it shows. */
export type Piece = () => Block;

export type Section = Piece[];

/** A section that is put together only when it is called. */
export type Chapter = () => Section;

/** Words each chapter that has anything in it, and has `layOut` make text of its blocks. */
export function* layingOut(
  chapters: readonly Chapter[],
  layOut: (blocks: Block[]) => string,
): Work<string[]> {
  const texts = yield* eachInTurn(chapters, function* (chapter) {
    const blocks = yield* mapping(chapter(), piece => piece());
    return blocks.length > 0 ? layOut(blocks) : '';
  });
  return texts.filter(Boolean);
}

export function saying(kind: Voice, text: string): Piece {
  return () => ({ kind, text });
}

export function sameTable(row: RowBlock, other: Block | undefined): boolean {
  return other?.kind === 'row' && other.head === row.head;
}

export const isFilled = ({ facts }: FactGroup): boolean => facts.length > 0;

/** Leaves out the facts that have no value. */
export function known(facts: [string, string | false | null][]): Fact[] {
  return facts.filter((fact): fact is Fact => !!fact[1]);
}
