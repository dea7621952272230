import {
  mixed,
  object,
  string,
  type MixedSchema,
  type ObjectSchema,
} from 'yup';
import type { ContactDetails } from './contacts';
import type { EvidenceStart } from '../evidence/form';
import { FIRST_DAY, isDay, type Instant } from '../time/days';
import type { Formatter } from '../wording/formatter';
import { LIMITS } from '../records/limits';
import { instantOf, localTimeOf, type LocalTime } from '../time/localTime';
import {
  BLANK_CONTACT,
  CHANNELS,
  TONES,
  type Channel,
  type ContactTone,
} from '../records';
import {
  amount,
  amountText,
  choice,
  text,
  type FormContext,
} from '../forms/fields';

export const PRESSURE_LEVELS = Array.from(
  { length: LIMITS.pressure + 1 },
  (_, level) => level,
);

/** The time that the form opened with. A clock reading alone has no seconds or zone. */
interface Opening {
  shown: LocalTime;
  instant: Instant;
}

/** A contact as it is typed. */
export interface ContactValues {
  /** Asked only of a caller who has no debt yet. */
  creditor: string;
  at: LocalTime;
  opening: Opening;
  channel: Channel;
  tone: ContactTone | '';
  pressure: number | '';
  person: string;
  amountMentioned: string;
  confirmedResponse: string;
  evidenceId: string | null;
}

export type ContactAnswers = Pick<
  ContactDetails,
  keyof ContactDetails & keyof ContactValues
> &
  Pick<ContactValues, 'creditor' | 'opening'>;

/** A time that is left alone keeps its instant, whatever the phone's clock has done since. */
function pastTime({ t, now }: FormContext): MixedSchema<Instant> {
  return mixed<Instant>()
    .defined()
    .when('opening', ([{ shown, instant }]: Opening[], schema) =>
      schema
        .transform((picked: LocalTime) => {
          if (picked === shown) {
            return instant;
          }
          const [day] = picked.split('T');
          return isDay(day) && day >= FIRST_DAY ? instantOf(picked) : NaN;
        })
        .test((at, { createError }) => {
          const message = Number.isNaN(at)
            ? t('contact.timeRequired', { first: LIMITS.firstYear })
            : t('contact.timeInFuture');
          return at === instant || at <= now() || createError({ message });
        }),
    );
}

export function contactSchema(
  context: FormContext,
): ObjectSchema<ContactAnswers> {
  const { t } = context;
  return object({
    creditor: text(context, LIMITS.name),
    at: pastTime(context),
    opening: mixed<Opening>().defined(),
    channel: choice(CHANNELS),
    tone: choice(TONES, t('contact.toneRequired')),
    pressure: choice(PRESSURE_LEVELS, t('contact.pressureRequired')),
    person: text(context, LIMITS.name),
    amountMentioned: amount(context),
    confirmedResponse: text(context, LIMITS.response),
    evidenceId: string().defined().nullable(),
  });
}

export function newCallerSchema(
  context: FormContext,
): ObjectSchema<ContactAnswers> {
  const message = context.t('contact.nameRequired');
  return contactSchema(context).shape({
    creditor: text(context, LIMITS.name).required(message),
  });
}

/** Tone and pressure have no default, because the quorum reads them. */
export function blankContact(instant: Instant): ContactValues {
  const shown = localTimeOf(instant);
  return {
    creditor: '',
    at: shown,
    opening: { shown, instant },
    channel: 'call',
    tone: '',
    pressure: '',
    person: '',
    amountMentioned: '',
    confirmedResponse: '',
    evidenceId: null,
  };
}

export function contactValues(
  contact: ContactDetails,
  format: Formatter,
): ContactValues {
  return {
    ...blankContact(contact.at),
    channel: contact.channel,
    tone: contact.tone ?? '',
    pressure: contact.pressure ?? '',
    person: contact.person,
    amountMentioned: amountText(format, contact.amountMentioned),
    confirmedResponse: contact.confirmedResponse,
    evidenceId: contact.evidenceId,
  };
}

/** The answers that belong on the contact's own row. */
export function contactDetails(answers: ContactAnswers): ContactDetails {
  return {
    ...BLANK_CONTACT,
    at: answers.at,
    channel: answers.channel,
    tone: answers.tone,
    pressure: answers.pressure,
    person: answers.person,
    amountMentioned: answers.amountMentioned,
    confirmedResponse: answers.confirmedResponse,
    evidenceId: answers.evidenceId,
  };
}

/** What evidence that is added from a contact starts with. */
export function evidenceOfContact({
  at,
  channel,
}: ContactValues): EvidenceStart {
  const type = channel === 'message' ? 'screenshot' : 'other';
  return {
    type: channel === 'letter' ? 'letter' : type,
    datedOn: at.split('T')[0],
  };
}
