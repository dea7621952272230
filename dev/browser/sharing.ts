import type { Printer, Sharing } from '@/services';
import { nameInPath } from '@/services/files';
import type { Sandbox } from '../standIns/sandbox';
import { download, element, showDialog } from './dialog';
import { choices, goesAhead } from './state';

const SHOWN_CHARACTERS = 50_000;

/** A page makes a PDF only by printing, so the file holds the HTML until it is shared. */
export function createPrinter(sandbox: Sandbox): Printer {
  return {
    toPdf: (html, path, paper) =>
      sandbox.write(path, `${html}<style>@page { size: ${paper} }</style>`),
  };
}

function printable(html: string): Node[] {
  const frame = element('iframe', { title: 'Shared report', srcdoc: html });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  const print = () => frame.contentWindow?.print();
  frame.onload = print;
  return [frame, element('button', { onclick: print }, 'Print or save as PDF')];
}

function readable(text: string): Node {
  return element(
    'pre',
    { role: 'region', ariaLabel: 'Shared text', tabIndex: 0 },
    text.slice(0, SHOWN_CHARACTERS),
    text.length > SHOWN_CHARACTERS ? '\n… The download holds the rest.' : '',
  );
}

/** Another app draws the file on a phone, so here it does not hold up the sheet's first frame. */
function showSheet(summary: string, content: Node[]): Promise<string> {
  const line = element('p', {}, summary);
  requestAnimationFrame(() => setTimeout(() => line.after(...content)));
  return showDialog({ title: 'Share sheet', content: [line] });
}

export function createSharing(sandbox: Sandbox): Sharing {
  return {
    async share({ path, mimeType, title }) {
      if (!(await goesAhead(choices.shareSheet))) {
        return 'cancelled';
      }
      const name = nameInPath(path);
      const file = new Blob([await sandbox.read(path)], { type: mimeType });
      const show = (summary: string, content: Node[]) =>
        showSheet(`${title}: ${summary}`, content);

      if (mimeType === 'application/pdf') {
        show(name, printable(await file.text()));
      } else {
        download(file, name);
        show(
          `${name} (${file.size.toLocaleString()} bytes) was downloaded.`,
          mimeType.startsWith('text/') ? [readable(await file.text())] : [],
        );
      }
      return 'finished';
    },

    async shareAll(paths, title) {
      if (!(await goesAhead(choices.shareSheet))) {
        return 'cancelled';
      }
      const rows: Node[] = [];
      for (const path of paths) {
        const name = nameInPath(path);
        const file = new Blob([await sandbox.read(path)]);
        const onclick = () => download(file, name);
        rows.push(element('p', {}, element('button', { onclick }, name)));
      }
      showSheet(`${title}: choose a file to download it.`, rows);
      return 'finished';
    },
  };
}
