// What an export says, in plain text, before a format lays it out.

export type Fact = [label: string, value: string];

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
  more: string[];
}

export type Block =
  | { kind: 'title' | 'heading' | 'notice' | 'remark'; text: string }
  | { kind: 'passage'; title: string; text: string }
  | { kind: 'facts'; groups: { title: string; facts: Fact[] }[] }
  | RowBlock;

/** Worded only when it is called, so that a preview pays for what it shows. */
export type Piece = () => Block;

export type Section = Piece[];

/** Leaves out the facts that have no value. */
export function known(facts: [string, string | false | null][]): Fact[] {
  return facts.filter((fact): fact is Fact => !!fact[1]);
}

export function inOneLine(parts: readonly (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
