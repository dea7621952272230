import type { Wording } from '../wording';
import {
  isFilled,
  layingOut,
  sameTable,
  type Block,
  type Column,
  type Fact,
  type RowBlock,
  type TableHead,
} from './blocks';
import { REPORT_STYLE } from './reportStyle';
import { reportChapters } from './sections';
import type { Summary } from './summary';
import type { Work } from '@/helper/progress';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
};

const SIGN = /[&<>]/;
const SIGNS = new RegExp(SIGN, 'g');
const entityFor = (sign: string): string => ENTITIES[sign];

/** The only way that words enter the page. None goes into an attribute. */
function element(tag: string, text: string, attributes = ''): string {
  const escaped = SIGN.test(text) ? text.replace(SIGNS, entityFor) : text;
  return `<${tag}${attributes}>${escaped}</${tag}>`;
}

function factList(facts: Fact[], attributes = ''): string {
  const pairs = facts.map(
    fact => `<div>${element('dt', fact[0])}${element('dd', fact[1])}</div>`,
  );
  return `<dl${attributes}>${pairs.join('')}</dl>`;
}

const classOf = ({ holds }: Column): string => ` class="${holds ?? 'words'}"`;

/** The caption is a heading row, so that it is repeated on each page too. */
function tableStart({ caption, columns }: TableHead): string {
  const title = element('th', caption, ` colspan="${columns.length}"`);
  const headings = columns.map(column => {
    const width = column.width ? ` style="width:${column.width}%"` : '';
    return element('th', column.heading, classOf(column) + width);
  });
  return `<table><thead><tr class="caption">${title}</tr><tr class="columns">${headings.join('')}</tr></thead><tbody>`;
}

function tableRow({ head: { columns }, cells, more }: RowBlock): string {
  const last = columns.length - 1;
  const below = more?.length ? `\n${more.join('\n')}` : '';
  let row = '';
  for (let at = 0; at <= last; at++) {
    const text = at === last ? cells[at] + below : cells[at];
    row += element('td', text, classOf(columns[at]));
  }
  return `<tr>${row}</tr>`;
}

function blockHtml(block: Block, index: number, blocks: Block[]): string {
  switch (block.kind) {
    case 'title':
      return element('h1', block.text);
    case 'heading':
      return element('h2', block.text);
    case 'details':
      return (
        (block.title ? element('h3', block.title, ' class="passage"') : '') +
        factList(block.facts, ' class="details"')
      );
    case 'passage':
      return (
        element('h3', block.title, ' class="passage"') +
        element('p', block.text)
      );
    case 'facts': {
      const groups = block.groups
        .filter(isFilled)
        .map(
          ({ title, facts, doubtful }) =>
            `<div class="group${doubtful ? ' doubtful' : ''}">${element('h3', title)}${factList(facts)}</div>`,
        );
      return `<div class="groups">${groups.join('')}</div>`;
    }
    case 'row':
      return (
        (sameTable(block, blocks[index - 1]) ? '' : tableStart(block.head)) +
        tableRow(block) +
        (sameTable(block, blocks[index + 1]) ? '' : '</tbody></table>')
      );
    default:
      return element('p', block.text, ` class="${block.kind}"`);
  }
}

/** A heading stays on the same page as the figures and notes under it. */
function sectionHtml(blocks: Block[]): string {
  const parts = blocks.map(blockHtml);
  const firstRow = blocks.findIndex(({ kind }) => kind === 'row');
  const lead = parts.splice(0, firstRow < 0 ? parts.length : firstRow);
  return `<section><div class="together">${lead.join('')}</div>${parts.join('')}</section>`;
}

export function* toHtml(summary: Summary, wording: Wording): Work<string> {
  const sections = yield* layingOut(
    reportChapters(summary, wording),
    sectionHtml,
  );
  return [
    '<!DOCTYPE html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    element('title', wording.t('export.title')),
    `<style>${REPORT_STYLE}</style></head><body>`,
    ...sections,
    '</body></html>',
  ].join('\n');
}
