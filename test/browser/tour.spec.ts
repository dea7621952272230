import axe from 'axe-core';
import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { DARK, LIGHT } from '../../src/theme/colors';
import { SIZE } from '../../src/theme/metrics';
import { expect, test } from './support';
import { PHONE } from './support/chromium';
import { layoutFaults } from './support/layout';
import { TOUR, walk } from './support/tour';
import { atRest } from './support/user';
import { LOCALES, LONGEST_LANGUAGE } from './support/words';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const WINDOWS = {
  tablet: { width: 820, height: 1180 },
  landscape: { width: 844, height: 390 },
  phone: PHONE.viewport,
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

function routeNames() {
  const text = readFileSync('src/navigation/routes.ts', 'utf8');
  return ts
    .createSourceFile('routes.ts', text, ts.ScriptTarget.Latest)
    .statements.filter(ts.isTypeAliasDeclaration)
    .flatMap(({ type }) => type.members.map(({ name }) => name.text));
}

const overlayNames = () =>
  readdirSync('src/screens', { recursive: true })
    .filter(file => file.endsWith('.tsx'))
    .flatMap(
      file =>
        readFileSync(`src/screens/${file}`, 'utf8').match(
          /(?<=function )(?=[A-Z])\w*(Sheet|Dialog)\b/g,
        ) ?? [],
    );

test('the tour stops at every route, sheet and dialog', () => {
  const visited = Object.values(TOUR).flatMap(({ stops }) =>
    stops.map(([name]) => name.split(':')[0]),
  );
  // These show only as the frame around another.
  const frames = ['Tabs', 'FormSheet', 'LedgerFormSheet'];
  const places = [...routeNames(), ...overlayNames()].filter(
    place => !frames.includes(place),
  );

  expect(places).toEqual(
    expect.arrayContaining(['Home', 'Quorum', 'RuleSheet']),
  );
  expect(places.filter(place => !visited.includes(place))).toEqual([]);
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`<main id="app">
    <p style="width: 40px; overflow: hidden">Unreadable</p>
    <p style="width: 40px; overflow-wrap: anywhere">$1,240.50</p>
    <p style="height: 0; margin: 0">Over</p><div>Under</div>
    <p style="overflow-y: auto; text-indent: 380px">Beyond</p>
  </main>`);

  expect(await layoutFaults(page, 300)).toEqual([
    'Clipped: Unreadable',
    'Broken across lines: $1,240.50',
    'Overlaps “Over”: Under',
    'Scrolls sideways: Beyond',
    'Off the screen: Beyond',
    'Spread too wide: the text',
  ]);
});

async function switchTheme(page, colorScheme, colors) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(hex => {
    const { style } = document.createElement('div');
    style.color = hex;
    return [...document.querySelectorAll('#app div')].some(
      view => getComputedStyle(view).backgroundColor === style.color,
    );
  }, colors.card);
}

const violations = page =>
  page.evaluate(async runOnly => {
    const results = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return results.violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
  }, WCAG);

test.describe('meets WCAG 2.2 AA in both themes, and reads well in any window', () => {
  for (const [name, leg] of Object.entries(TOUR)) {
    test(name, async ({ page, problems }) => {
      await page.addInitScript(axe.source);
      await walk(leg, { page, problems }, async stop => {
        for (const [theme, colors] of Object.entries({
          light: LIGHT,
          dark: DARK,
        })) {
          await switchTheme(page, theme, colors);
          expect.soft(await violations(page), `${stop}, ${theme}`).toEqual([]);
        }
        for (const [window, size] of Object.entries(WINDOWS)) {
          await page.setViewportSize(size);
          await atRest(page);
          expect
            .soft(await layoutFaults(page, SIZE.column), `${stop}, ${window}`)
            .toEqual([]);
        }
      });
    });
  }
});

test.describe('fits 200% text on 320 points in the longest language', () => {
  test.use({
    viewport: { width: 320, height: 568 },
    locale: LOCALES[LONGEST_LANGUAGE],
  });

  for (const [name, leg] of Object.entries(TOUR)) {
    test(name, async ({ page, problems }) => {
      const phone = {
        page,
        problems,
        language: LONGEST_LANGUAGE,
        textScale: 2,
      };
      await walk(leg, phone, async stop => {
        expect.soft(await layoutFaults(page), stop).toEqual([]);
      });
    });
  }
});
