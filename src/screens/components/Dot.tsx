import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A chart's colour in its legend. With no colour it only keeps the labels in line. */
export function Dot({ color }: { color?: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5 },
});
