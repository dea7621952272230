import { inOneLine } from '@/helper/text';
import type { Work } from '@/helper/progress';
import type { Wording } from '../wording';
import {
  isFilled,
  layingOut,
  sameTable,
  type Block,
  type Fact,
  type RowBlock,
} from './blocks';
import { textChapters } from './sections';
import type { Summary } from './summary';

const INDENT = '  ';

/** `depth` is how far the line is set in, under the one that it belongs to. */
interface TextLine {
  text: string;
  depth: number;
}

const at =
  (depth: number) =>
  (text: string): TextLine => ({ text, depth });

const factText = (fact: Fact): string => `${fact[0]}: ${fact[1]}`;

function rowLines({ head, cells, more = [] }: RowBlock): TextLine[] {
  const named = head.columns.map(({ heading, holds }, index) => {
    const cell = cells[index];
    return holds && cell ? factText([heading, cell]) : cell;
  });
  return [{ text: inOneLine(named), depth: 1 }].concat(more.map(at(2)));
}

/** A block as lines of text, for the text file and for the preview of every format. */
export function linesOf(block: Block, previous: Block | undefined): TextLine[] {
  switch (block.kind) {
    case 'details':
      return block.title
        ? [at(0)(block.title), ...block.facts.map(factText).map(at(1))]
        : block.facts.map(factText).map(at(0));
    case 'facts':
      return block.groups
        .filter(isFilled)
        .flatMap(({ title, facts }) => [
          at(0)(title),
          ...facts.map(factText).map(at(1)),
        ]);
    case 'passage':
      return [at(0)(block.title), at(1)(block.text)];
    case 'row':
      return sameTable(block, previous)
        ? rowLines(block)
        : [at(0)(block.head.caption), ...rowLines(block)];
    default:
      return [at(0)(block.text)];
  }
}

function indented({ text, depth }: TextLine): string {
  const indent = INDENT.repeat(depth);
  // Nearly all are one line, and a pattern is slow.
  return text.includes('\n')
    ? text.replace(/^(?=.)/gm, indent)
    : text && indent + text;
}

function sectionText(blocks: Block[]): string {
  const lines: string[] = [];
  blocks.forEach((block, index) => {
    linesOf(block, blocks[index - 1]).forEach(line =>
      lines.push(indented(line)),
    );
  });
  return lines.join('\n');
}

export function* toText(summary: Summary, wording: Wording): Work<string> {
  const sections = yield* layingOut(
    textChapters(summary, wording),
    sectionText,
  );
  return `${sections.join('\n\n')}\n`;
}
