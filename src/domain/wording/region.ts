/** The phone's own formats. They are separate from the app's language. */
export interface Region {
  /** A BCP 47 tag that `Intl` accepts, such as `de-DE`. */
  locale: string;
  /** The phone's language codes, most preferred first. */
  languages: string[];
  currency: string | null;
  decimalMark: string;
  groupingMark: string;
  uses24HourClock: boolean;
  timeZone: string;
}
