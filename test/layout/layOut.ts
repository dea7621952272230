// Lays a rendered tree out with Yoga, set up as React Native sets it up.
import { StyleSheet } from 'react-native';
import { wrap } from './text';

const { Yoga } = global;
const config = Yoga.Config.create();
config.setErrata(Yoga.ERRATA_ALL);
config.setPointScaleFactor(0);

const KEYWORDS = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
};

function constant(kind, word) {
  const name = word.replace('nowrap', 'no-wrap').replaceAll('-', '_');
  return Yoga[`${kind}_${name.toUpperCase() || 'ALL'}`];
}

function applyStyle(node, name, value) {
  const set = (what, ...args) =>
    node[`set${what[0].toUpperCase()}${what.slice(1)}`](...args);
  const [, box, edge] =
    /^(margin|padding)(\w*)$/.exec(name) ??
    /^(border)(\w*)Width$/.exec(name) ??
    [];

  if (box) {
    set(box, constant('EDGE', edge), value);
  } else if (name in KEYWORDS) {
    set(name, constant(KEYWORDS[name], value));
  } else if (name === 'position') {
    set('positionType', constant('POSITION_TYPE', value));
  } else if (/^(top|right|bottom|left|start|end|inset)$/.test(name)) {
    set('position', constant('EDGE', name.replace('inset', '')), value);
  } else if (/gap$/i.test(name)) {
    set('gap', constant('GUTTER', name.slice(0, -3)), value);
  } else if (/^(flex\w*|(min|max)?(width|height)|aspectRatio)$/i.test(name)) {
    set(name, value);
  }
}

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const textOf = view =>
  typeof view === 'string' ? view : (view.children ?? []).map(textOf).join('');

/** Leaves out covered screens, and the bare input that stands in for the date picker. */
function isInFront(view) {
  const { position, display, fontFamily } = styleOf(view);
  return !(
    display === 'none' ||
    (position === 'absolute' && view.props['aria-hidden']) ||
    (view.type === 'TextInput' && !fontFamily)
  );
}

/** Jest's ScrollView drops the styles that the real one gives its two views. */
function asRealScrollView({ props, children }) {
  const flexDirection = props.horizontal ? 'row' : 'column';
  const base = {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection,
    overflow: 'scroll',
  };
  const style = [{ flexDirection }, props.contentContainerStyle];
  return {
    type: 'ScrollView',
    props: { ...props, style: [base, props.style] },
    children: [{ ...children.at(-1), props: { style } }],
  };
}

function build(rendered, scale) {
  const view =
    rendered.type === 'RCTScrollView' ? asRealScrollView(rendered) : rendered;
  const { type, props } = view;
  const node = Yoga.Node.create(config);
  const box = { type, props, node, style: styleOf(view), children: [] };
  Object.entries(box.style)
    .filter(([, value]) => value !== undefined)
    .forEach(([name, value]) => applyStyle(node, name, value));

  if (type === 'Text' || type === 'TextInput') {
    const wraps = type === 'Text' || props.multiline;
    box.text = props.value ?? textOf(view);
    node.setMeasureFunc(room =>
      wrap(box, wraps && !Number.isNaN(room) ? room : Infinity, scale),
    );
  } else if (!type.startsWith('RNSVG')) {
    box.children = (view.children ?? [])
      .filter(isInFront)
      .map(child => build(child, scale));
    box.children.forEach((child, index) => node.insertChild(child.node, index));
  }
  return box;
}

function place({ node, children, ...view }, parents) {
  const { left, top, width, height } = node.getComputedLayout();
  const x = left + (parents[0]?.left ?? 0);
  const y = top + (parents[0]?.top ?? 0);
  const edges = { left: x, top: y, right: x + width, bottom: y + height };
  const box = { ...view, ...edges, width, height, parents };
  return [box, ...children.flatMap(child => place(child, [box, ...parents]))];
}

/** Every view in front, with its edges in the window and its parents, nearest first. */
export function layOut(tree, { width, height, fontScale }) {
  const props = { style: { width, height } };
  const root = build(
    { type: 'Window', props, children: [tree].flat() },
    fontScale,
  );
  root.node.calculateLayout(width, height);
  const boxes = place(root, []);
  root.node.freeRecursive();
  return boxes;
}
