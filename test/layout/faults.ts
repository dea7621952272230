import { layOut } from './layOut';
import { wrap } from './text';

const SLACK = 1;

const isText = ({ type, text }) => type === 'Text' && text.trim() !== '';
const scrolls = ({ type }) => type === 'ScrollView';
const isDrawn = ({ style }) =>
  style.overflow === 'hidden' || style.backgroundColor || style.borderWidth;

export const isControl = ({ type, props }) =>
  type === 'TextInput' || (!!props.onClick && !!props.role);

const across = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
const down = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);

export const isInside = (box, outer) =>
  across(box, outer) > box.width - SLACK &&
  down(box, outer) > box.height - SLACK;

/** What scrolls or floats passes over other things on purpose. */
const planeOf = box =>
  [box, ...box.parents].find(
    one => scrolls(one) || one.style.position === 'absolute',
  );

/** A field's label cuts its border on purpose, and a link's unseen target may reach under text. */
const mayLieOn = (box, other) =>
  box.parents.includes(other) ||
  (other.type === 'TextInput'
    ? box.style.pointerEvents === 'none'
    : isText(box) && isControl(other) && !isDrawn(other));

const overlap = (a, b) =>
  across(a, b) > SLACK &&
  down(a, b) > SLACK &&
  planeOf(a) === planeOf(b) &&
  !mayLieOn(a, b) &&
  !mayLieOn(b, a);

function* faultsOf(box, fontScale) {
  if (box.width < SLACK || box.height < SLACK) {
    return yield 'has no size';
  }
  // The last of these is the window, or all that scrolling can bring into it.
  const scroller = box.parents.findIndex(scrolls);
  const around = scroller < 0 ? box.parents : box.parents.slice(0, scroller);
  if (!isInside(box, around.at(-1))) {
    yield 'leaves the screen';
  } else if (around.some(outer => isDrawn(outer) && !isInside(box, outer))) {
    yield 'leaves its box';
  }
  if (isText(box)) {
    const { padding = 0, paddingHorizontal = padding } = box.style;
    const { height, broken } = wrap(
      box,
      box.width - 2 * paddingHorizontal,
      fontScale,
    );
    yield* broken.map(word => `breaks inside “${word}”`);
    if (height > box.height + SLACK) {
      yield 'is cut short';
    }
  }
}

/** Each way in which the text and controls in front could not be read or used on a phone. */
export function layoutFaults(tree, window) {
  const boxes = layOut(tree, window).filter(
    box => isText(box) || isControl(box) || scrolls(box),
  );
  const nameOf = box =>
    `“${
      box.props['aria-label'] ??
      box.props.accessibilityLabel ??
      box.text ??
      boxes.find(one => one.text && one.parents.includes(box))?.text
    }”`;
  if (!boxes.some(isText)) {
    return ['There is nothing to read'];
  }
  return boxes.flatMap((box, index) =>
    [
      ...faultsOf(box, window.fontScale),
      ...boxes
        .slice(0, index)
        .filter(other => overlap(box, other))
        .map(other => `overlaps ${nameOf(other)}`),
    ].map(fault => `${nameOf(box)} ${fault}`),
  );
}
