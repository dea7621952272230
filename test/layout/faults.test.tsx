/** @jest-environment ./test/layout/environment.js */
import { render } from '@testing-library/react-native';
import { Pressable, ScrollView, Text, View } from 'react-native';
import { FONT } from '@/theme';
import { layoutFaults } from './faults';

const TYPE = { fontFamily: FONT.medium, fontSize: 14, lineHeight: 20 };

const text = (words, style) => (
  <Text key={words} style={[TYPE, style]}>
    {words}
  </Text>
);
const view = (style, ...children) => (
  <View key="view" style={style}>
    {children}
  </View>
);
const button = (name, style) => (
  <Pressable key={name} role="button" aria-label={name} style={style} />
);
const faultsOf = (element, fontScale = 1) =>
  layoutFaults(render(element).toJSON(), {
    width: 320,
    height: 568,
    fontScale,
  });

test.each([
  ['“Save” has no size', view({}, text('Title'), button('Save', { flex: 1 }))],
  [
    '“Under” overlaps “Over”',
    view({}, text('Over'), text('Under', { marginTop: -10 })),
  ],
  [
    '“No” overlaps “Yes”',
    view(
      {},
      text('Sure?'),
      button('Yes', { height: 48 }),
      button('No', { height: 48, top: -10 }),
    ),
  ],
  [
    '“$1,240.50” breaks inside “$1,240.50”',
    view({ width: 40 }, text('$1,240.50')),
  ],
  ['“Wide” leaves the screen', text('Wide', { width: 330 })],
  ['“Low” leaves the screen', text('Low', { top: 560 })],
  [
    '“Wide” leaves its box',
    view({ width: 60, borderWidth: 1 }, text('Wide', { width: 90 })),
  ],
  ['“Two lines” is cut short', text('Two lines', { width: 40, height: 20 })],
  ['There is nothing to read', view({})],
])('finds: %s', (fault, element) => {
  expect(faultsOf(element)).toEqual([fault]);
});

test('what lies below the fold of a scroll view is no fault', () => {
  expect(
    faultsOf(<ScrollView>{text('Low', { marginTop: 900 })}</ScrollView>),
  ).toEqual([]);
});

test('finds a row that wraps in a browser, and not in Yoga', () => {
  const row = flexShrink =>
    view(
      { flexDirection: 'row', flexWrap: 'wrap' },
      view({ flexGrow: 1, flexShrink, flexBasis: '100%' }, text('Confirmed')),
      text('Unknown', { width: 200 }),
    );
  expect(faultsOf(row(1))).toEqual([]);
  expect(faultsOf(row(1), 2)).toEqual([
    '“Confirmed” breaks inside “Confirmed”',
  ]);
  expect(faultsOf(row(0), 2)).toEqual([]);
});
