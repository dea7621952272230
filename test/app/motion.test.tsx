import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { launchWith, press } from '../support/app';

const animationsIn = node => [
  ...(node.props?.stackAnimation ? [node.props.stackAnimation] : []),
  ...(node.children ?? []).flatMap(animationsIn),
];

test.each([
  [false, 'default'],
  [true, 'none'],
])('with reduced motion %s, screens open with %s', async (reduced, kind) => {
  jest
    .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
    .mockResolvedValue(reduced);
  await launchWith({});
  await press('Add debt');
  expect(animationsIn(screen.toJSON())).toEqual([kind, kind]);
});
