import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than a slow double tap, and shorter than reading a sheet. */
const SHIELD_MS = 900;

/** Lies over a sheet that has taken another's place, and swallows a tap meant for the first. */
export function TapShield(): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
