import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FIRST_DAY, isDay, LAST_DAY } from '@/domain/time/days';
import { instantOf, localTimeOf } from '@/domain/time/localTime';
import { useAppSelector, useToday } from '@/hooks/store';
import { useServices } from '@/hooks/useServices';
import { useWording } from '@/hooks/useWording';
import { selectRegion } from '@/store/selectors';
import { SIZE, SPACE, useTheme } from '@/theme';
import { IconButton } from '../Button';
import { useOutOfReach } from '../overlay/Layer';
import { useTapShield } from '../TapShield';
import { Outline, PickedValue, type FieldWords } from './Outline';
import { useField, type FieldProps } from './useField';

const BESIDE_CLEAR = SIZE.touch - SPACE.md;

interface Props<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, FieldWords {
  /** The form then holds `YYYY-MM-DDTHH:mm` instead of a day. */
  withTime?: boolean;
  /** Offers a button that empties the field. */
  optional?: boolean;
  /** The picker stops at today. */
  past?: boolean;
  /** For a narrow field: leaves out this year, and with a time the icon too. */
  brief?: boolean;
  /** A button at the end of the box, and the width to keep free for it. */
  children?: ReactNode;
  childrenWidth?: number;
}

export function DateField<Values extends FieldValues, Output>({
  label,
  hint,
  withTime,
  optional,
  past,
  brief,
  children,
  childrenWidth = 0,
  ...binding
}: Props<Values, Output>): ReactNode {
  const { t, format } = useWording();
  const { DatePicker, clock } = useServices();
  const { dark } = useTheme();
  const { uses24HourClock } = useAppSelector(selectRegion);
  const today = useToday();
  const shield = useTapShield();
  const outOfReach = useOutOfReach();
  const { field, error, frame, target } = useField(binding);
  const value: string = field.value;
  const clearable = optional && value !== '';

  function inWords(): string {
    const day = value.split('T')[0];
    if (!isDay(day)) {
      return value;
    }
    const date = brief ? format.shortDay(day, today) : format.day(day);
    if (!withTime) {
      return date;
    }
    const time = format.time(instantOf(value));
    return day === today ? t('fields.todayAt', { time }) : `${date}, ${time}`;
  }

  const marginRight = childrenWidth + (clearable ? BESIDE_CLEAR : 0);
  const shown = (
    // The picker's own button knows nothing of the shield, and a second tap would fold it away.
    <View onTouchEnd={shield.admit} style={{ marginRight }}>
      <PickedValue
        text={inWords()}
        placeholder={t('fields.noDate')}
        icon={
          clearable || children || (brief && withTime) ? undefined : Calendar
        }
      />
    </View>
  );

  return (
    <Outline ref={frame} label={label} hint={hint} error={error}>
      <View style={styles.picker}>
        {outOfReach ? (
          shown
        ) : (
          <DatePicker
            ref={target}
            mode={withTime ? 'datetime' : 'date'}
            value={value}
            openAt={withTime ? localTimeOf(clock.now()) : today}
            min={FIRST_DAY + (withTime ? 'T00:00' : '')}
            max={(past ? today : LAST_DAY) + (withTime ? 'T23:59' : '')}
            onChange={field.onChange}
            label={label}
            valueText={inWords() || t('fields.noDate')}
            doneLabel={t('common.done')}
            invalid={!!error}
            dark={dark}
            uses24HourClock={uses24HourClock}
          >
            {shown}
          </DatePicker>
        )}
      </View>
      {(clearable || !!children) && (
        <View style={styles.end}>
          {clearable && (
            <IconButton
              icon={X}
              label={t('fields.clearDate', { date: inWords() })}
              onPress={() => field.onChange('')}
            />
          )}
          {children}
        </View>
      )}
    </Outline>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
  // On iOS the picker opens under the value, and needs the box's whole width.
  end: { position: 'absolute', top: 3, right: 0, flexDirection: 'row' },
});
