/** Runs in the page. Lists each way in which the text in front can't be read whole. */
function findFaults(widest) {
  const SLACK = 1.5;
  // A word or an amount, up to the length at which the app lets one break.
  const UNBREAKABLE = /(?<![^ \n/–—-])[^ \n/–—-]{2,26}(?![^ \n/–—-])/g;
  const faults = new Set();
  const report = (fault, text) => faults.add(`${fault}: ${text.slice(0, 80)}`);

  const inFront = [...document.querySelectorAll('#app :not([inert] *)')].filter(
    element =>
      element.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      }) &&
      // A list parks its spare rows far above itself.
      element.getBoundingClientRect().top > -1e6,
  );
  const scrolls = element =>
    /auto|scroll/.test(getComputedStyle(element).overflowY);
  const isBox = ({ overflow, backgroundColor, borderLeftWidth }) =>
    overflow !== 'visible' ||
    backgroundColor !== 'rgba(0, 0, 0, 0)' ||
    borderLeftWidth !== '0px';

  function linesOf(node, from, to) {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  /** What a text scrolls with or floats on, and each drawn or clipping box on the way there. */
  function surroundingsOf(element) {
    const boxes = [];
    let plane = element;
    while (!scrolls(plane) && !plane.matches('#app, [data-testid^=toast]')) {
      if (isBox(getComputedStyle(plane))) {
        boxes.push(plane.getBoundingClientRect());
      }
      plane = plane.parentElement;
    }
    return { plane, boxes };
  }

  const shared = (a, b, from, to) =>
    Math.min(a[to], b[to]) - Math.max(a[from], b[from]);
  const across = (a, b) => shared(a, b, 'left', 'right');
  const down = (a, b) => shared(a, b, 'top', 'bottom');
  const placed = [];

  function place(rect, text, { plane, boxes }, owner) {
    if (rect.left < -SLACK || rect.right > innerWidth + SLACK) {
      report('Off the screen', text);
    }
    if (
      boxes.some(
        box =>
          across(rect, box) < rect.width - SLACK ||
          down(rect, box) < rect.height - SLACK,
      )
    ) {
      report('Clipped', text);
    }
    for (const other of placed) {
      if (
        other.plane === plane &&
        other.owner !== owner &&
        down(rect, other.rect) > SLACK &&
        across(rect, other.rect) > SLACK
      ) {
        report(`Overlaps “${other.text.slice(0, 40)}”`, text);
      }
    }
    placed.push({ rect, text, plane, owner });
  }

  function checkText(node) {
    const element = node.parentElement;
    const around = surroundingsOf(element);
    // An excerpt ends in an ellipsis on purpose, and its row opens the whole.
    const excerpt = getComputedStyle(element).webkitLineClamp !== 'none';
    const { bottom } = element.getBoundingClientRect();
    for (const { 0: word, index } of node.data.matchAll(/\S+/g)) {
      linesOf(node, index, index + word.length)
        .filter(line => !excerpt || line.top < bottom - SLACK)
        .forEach(line => place(line, node.data, around, element));
    }
    for (const { 0: word, index } of node.data.matchAll(UNBREAKABLE)) {
      const lines = linesOf(node, index, index + word.length);
      if (lines.some(line => down(line, lines[0]) <= 0)) {
        report('Broken across lines', word);
      }
    }
  }

  for (const element of inFront) {
    const tooWide = element.scrollWidth > element.clientWidth + SLACK;
    if (tooWide && scrolls(element)) {
      report('Scrolls sideways', element.textContent);
    }
    if (tooWide && element.inputMode === 'decimal') {
      report('Clipped', element.value);
    }
    if (element.matches('svg[stroke]')) {
      place(
        element.getBoundingClientRect(),
        'an icon',
        surroundingsOf(element),
        element,
      );
    }
    if (!element.matches('textarea')) {
      [...element.childNodes]
        .filter(node => node instanceof Text)
        .forEach(checkText);
    }
  }
  if (placed.length === 0) {
    report('Nothing to read', document.title);
  }
  const edges = placed.flatMap(({ rect }) => [rect.left, rect.right]);
  if (Math.max(...edges) - Math.min(...edges) > widest) {
    report('Spread too wide', 'the text');
  }
  return [...faults];
}

export const layoutFaults = (page, widest = Infinity) =>
  page.evaluate(findFaults, widest);
