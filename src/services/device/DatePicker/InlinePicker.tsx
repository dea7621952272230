import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '@/services/datePicker';
import { DARK, LIGHT } from '@/theme/colors';
import { FONT, RADIUS, SIZE, SPACE, TEXT_SIZE } from '@/theme/metrics';
import { toDates, toValue } from './values';

interface Props {
  field: DatePickerProps;
  onClose: () => void;
}

/** iOS's picker, in the page rather than a modal, so that the lock screen covers it. */
export function InlinePicker({ field, onClose }: Props): ReactNode {
  const { mode, value, dark, doneLabel, onChange } = field;
  const { ink, tint } = dark ? DARK : LIGHT;
  const dates = toDates(field);

  // The picker sets its own width, which can be more than a field has.
  const [room, setRoom] = useState(Infinity);
  const [width, setWidth] = useState(0);
  const scale = width > room ? room / width : 1;

  const done = (): void => {
    // iOS reports nothing for the date that it opened on.
    const shown = toValue(dates.value, field);
    if (shown !== value) {
      onChange(shown);
    }
    onClose();
  };

  return (
    <View
      style={styles.panel}
      onLayout={event => setRoom(event.nativeEvent.layout.width)}
    >
      <DateTimePicker
        {...dates}
        mode={mode}
        // The calendar would ask for the time in a popover, above everything.
        display={mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={dark ? 'dark' : 'light'}
        accentColor={ink.brand}
        style={{ transform: [{ scale }] }}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        onValueChange={(_, date) => onChange(toValue(date, field))}
      />
      <Pressable
        role="button"
        onPress={done}
        style={({ pressed }) => [
          styles.done,
          { backgroundColor: pressed ? tint.neutral : tint.brand },
        ]}
      >
        <Text style={[styles.doneLabel, { color: ink.brand }]}>
          {doneLabel}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', marginTop: SPACE.xs },
  done: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: SIZE.touch,
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  doneLabel: {
    fontFamily: FONT.bold,
    fontSize: TEXT_SIZE.body,
    textAlign: 'center',
  },
});
