import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import type { DatePickerProps } from '@/services/datePicker';

/** An unseen input lies over the drawn field, and shows itself to someone who types. */
export function DatePicker({
  mode,
  value,
  min,
  max,
  onChange,
  label,
  valueText,
  invalid,
  children,
  ref,
}: DatePickerProps): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const [typing, setTyping] = useState(false);
  const [unfinished, setUnfinished] = useState<string | null>(null);
  useImperativeHandle(ref, () => input.current!, []);

  return (
    <div className="date-picker">
      <div aria-hidden>{children}</div>
      <input
        ref={input}
        type={mode === 'date' ? 'date' : 'datetime-local'}
        className={typing ? 'typing' : undefined}
        aria-label={label}
        aria-description={valueText}
        aria-invalid={invalid}
        value={unfinished ?? value}
        min={min}
        max={max}
        onChange={({ target }) => {
          // On its way to 2027 a typed year passes through 0002, 0020 and 0202.
          if (target.validity.badInput || target.value.startsWith('0')) {
            setUnfinished(target.value);
          } else {
            setUnfinished(null);
            onChange(target.value);
          }
        }}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setTyping(false);
          setUnfinished(null);
        }}
      />
    </div>
  );
}
