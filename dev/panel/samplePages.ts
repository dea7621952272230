// A made-up statement of three pages, for the sample's first item of evidence.
import { insert, type Change, type Evidence } from '@/domain/records';
import { createBrowserDisk } from '../browser/disk';
import { jpegOf } from '../browser/images';
import { createSandbox } from '../standIns/sandbox';

const [WIDTH, HEIGHT, MARGIN] = [1240, 1754, 120];

const PAGES: Record<string, [label: string, figure: string][]> = {
  'Your statement': [
    ['Account', 'AE-40418-22'],
    ['Earlier balance', '$1,480.00'],
    ['Payments received', '−$239.50'],
    ['Balance', '$1,240.50'],
  ],
  'How we worked it out': [
    ['Estimated use', '$500.00'],
    ['Metered use', '$652.30'],
    ['Standing charge', '$88.20'],
    ['Balance', '$1,240.50'],
  ],
  'Meter readings': [
    ['Estimated', '18,204'],
    ['Read on moving in', '20,011'],
    ['Read by you', '22,368'],
  ],
};

function draw(heading: string, number: number): OffscreenCanvas {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const pen = canvas.getContext('2d')!;
  const bar = (colour: string, y: number, height: number, share = 1) => {
    pen.fillStyle = colour;
    pen.fillRect(MARGIN, y, (WIDTH - 2 * MARGIN) * share, height);
  };
  const write = (text: string, y: number, font: string, right = false) => {
    pen.font = `${font} sans-serif`;
    pen.textAlign = right ? 'right' : 'left';
    pen.fillText(text, right ? WIDTH - MARGIN : MARGIN, y);
  };

  pen.fillStyle = 'white';
  pen.fillRect(0, 0, WIDTH, HEIGHT);
  bar('#276749', 240, 12);
  write('Alder Energy', 200, 'bold 84px');
  pen.fillStyle = '#1A202C';
  write(heading, 400, 'bold 56px');
  write(`Page ${number} of 3`, HEIGHT - MARGIN, '30px', true);
  PAGES[heading].forEach(([label, figure], row) => {
    const y = 540 + row * 110;
    pen.fillStyle = '#1A202C';
    write(label, y, '40px');
    write(figure, y, 'bold 40px', true);
    bar('#CBD5E0', y + 40, 3);
  });
  [1, 0.92, 0.97, 0.55].forEach((share, line) =>
    bar('#E2E8F0', 1100 + line * 70, 24, share),
  );
  return canvas;
}

/** Draws the pages into the folder of kept files, and gives the rows that attach them. */
export async function samplePages(evidence: Evidence): Promise<Change[]> {
  const sandbox = createSandbox(createBrowserDisk());
  const { id: entryId, debtId } = evidence;
  return Promise.all(
    Object.keys(PAGES).map(async (heading, position) => {
      const id = crypto.randomUUID();
      const name = `${id}.jpg`;
      await sandbox.write(
        sandbox.path('photos', name),
        await jpegOf(draw(heading, position + 1)),
      );
      return insert('attachments', { id, debtId, entryId, name, position });
    }),
  );
}
