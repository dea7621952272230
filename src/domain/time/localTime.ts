import { formatISO } from 'date-fns/formatISO';
import { partsOf, type Instant } from './days';

/** What the phone's clock shows, to the minute, as `YYYY-MM-DDTHH:mm`. Only forms hold one. */
export type LocalTime = string;

export function localTimeOf(instant: Instant | Date): LocalTime {
  return formatISO(instant).slice(0, 16);
}

export function instantOf(localTime: LocalTime): Instant {
  const [day, time = ''] = localTime.split('T');
  const [hour, minute] = time.split(':').map(Number);
  return new Date(...partsOf(day), hour, minute).getTime();
}
