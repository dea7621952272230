import {
  array,
  boolean,
  mixed,
  object,
  string,
  type MixedSchema,
  type ObjectSchema,
  type Schema,
} from 'yup';
import type { EvidenceStart } from '../evidence/form';
import {
  amount,
  amountText,
  choice,
  day,
  text,
  type FormContext,
} from '../forms/fields';
import {
  BLANK_CONTACT,
  CHANNELS,
  DIRECTIONS,
  TONES,
  type ContactTone,
  type Debt,
} from '../records';
import { LIMITS } from '../records/limits';
import { dayOf, FIRST_DAY, isDay, type Instant } from '../time/days';
import { instantOf, localTimeOf, type LocalTime } from '../time/localTime';
import type { Formatter } from '../wording/formatter';
import { debtsKnownAs } from './callers';
import { natureOf, type ContactDetails } from './contacts';

export const PRESSURE_LEVELS = Array.from(
  { length: LIMITS.pressure + 1 },
  (_, level) => level,
);

/** No id has this sign in it. */
export const NEW_DEBT = '+';

/** The time that the form opened with. A clock reading alone has no seconds or zone. */
interface Opening {
  shown: LocalTime;
  instant: Instant;
}

/** Asked only when the form opens without a debt. */
export interface Caller {
  creditor: string;
  /** A debt's id or `NEW_DEBT`. Blank until one is chosen. */
  about: string;
  /** The caller has taken that debt over. */
  collectsNow: boolean;
}

export interface ContactAnswers
  extends Caller, Omit<ContactDetails, 'answerTo'> {
  opening: Opening;
  /** Null until the user changes a tick. `likelyAnswered` then decides. */
  answerTo: string[] | null;
}

interface Typed {
  at: LocalTime;
  tone: ContactTone | '';
  pressure: number | '';
  amountMentioned: string;
  checkOn: string;
}

/** A contact as it is typed. */
export type ContactValues = Omit<ContactAnswers, keyof Typed> & Typed;

type Kind = Pick<ContactDetails, 'direction' | 'channel' | 'missed'>;

/** Which parts of the form a contact has. */
export const HAS = {
  missed: (kind: Kind) => natureOf({ ...kind, missed: true }) === 'missed',
  words: (kind: Kind) => natureOf(kind) !== 'missed',
  theirSide: (kind: Kind) => natureOf(kind) === 'exchange',
  followUp: (kind: Kind) => kind.direction === 'sent',
};

/** A field that is out of sight is neither checked nor saved, whatever was typed in it before. */
function onlyWith<S extends Schema>(
  part: keyof typeof HAS,
  blank: unknown,
  schema: S,
): S {
  const absent = mixed()
    .nullable()
    .transform(() => blank);
  const asked = [
    'direction',
    'channel',
    ...(part === 'missed' ? [] : ['missed']),
  ];
  return schema.when(asked, ([direction, channel, missed], own) =>
    HAS[part]({ direction, channel, missed }) ? own : absent,
  );
}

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
          const [date] = picked.split('T');
          return isDay(date) && date >= FIRST_DAY ? instantOf(picked) : NaN;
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
  const words = text(context, LIMITS.response);
  const checkOn = day(context).test({
    message: t('wait.beforeContact'),
    test: (typed, { parent }) =>
      !typed || Number.isNaN(parent.at) || typed >= dayOf(parent.at),
  });
  return object({
    creditor: text(context, LIMITS.name),
    about: string().defined(),
    collectsNow: boolean().defined(),
    at: pastTime(context),
    opening: mixed<Opening>().defined(),
    direction: choice(DIRECTIONS).defined().nullable(),
    channel: choice(CHANNELS),
    missed: onlyWith('missed', false, boolean().defined()),
    tone: onlyWith('theirSide', null, choice(TONES, t('contact.toneRequired'))),
    pressure: onlyWith(
      'theirSide',
      null,
      choice(PRESSURE_LEVELS, t('contact.pressureRequired')),
    ),
    person: onlyWith('words', '', text(context, LIMITS.name)),
    amountMentioned: onlyWith('theirSide', null, amount(context)),
    theirWords: onlyWith('theirSide', '', words),
    confirmedResponse: onlyWith('words', '', words),
    answerTo: onlyWith(
      'theirSide',
      [],
      array(string().defined()).defined().nullable(),
    ),
    checkOn: onlyWith('followUp', null, checkOn),
    respondBy: onlyWith('followUp', null, string().defined().nullable()),
    evidenceId: string().defined().nullable(),
  });
}

/** A name that one of `debts` goes by never makes a second debt unless the user says so. */
export function newCallerSchema(
  context: FormContext,
  debts: readonly Debt[],
): ObjectSchema<ContactAnswers> {
  const { t } = context;
  return contactSchema(context).shape({
    creditor: text(context, LIMITS.name).test({
      message: t('contact.nameRequired'),
      test: (name, { parent }) =>
        !!name || !['', NEW_DEBT].includes(parent.about),
    }),
    about: string()
      .defined()
      // A draft may name a debt that has been deleted since.
      .transform((about: string) =>
        about === NEW_DEBT || debts.some(({ id }) => id === about) ? about : '',
      )
      .test({
        message: t('caller.choiceRequired'),
        test: (about, { parent }) =>
          !!about || debtsKnownAs(debts, parent.creditor).length === 0,
      }),
  });
}

export function contactValues(
  contact: ContactDetails,
  format: Formatter,
): ContactValues {
  const shown = localTimeOf(contact.at);
  return {
    ...contactDetails(contact),
    creditor: '',
    about: '',
    collectsNow: false,
    at: shown,
    opening: { shown, instant: contact.at },
    tone: contact.tone ?? '',
    pressure: contact.pressure ?? '',
    amountMentioned: amountText(format, contact.amountMentioned),
    checkOn: contact.checkOn ?? '',
  };
}

/** Tone and pressure have no default, because the quorum reads them. */
export function blankContact(at: Instant, format: Formatter): ContactValues {
  return { ...contactValues({ ...BLANK_CONTACT, at }, format), answerTo: null };
}

/** Only what belongs on the contact's own row. */
export function contactDetails(from: ContactDetails): ContactDetails {
  return {
    at: from.at,
    direction: from.direction,
    channel: from.channel,
    missed: from.missed,
    tone: from.tone,
    pressure: from.pressure,
    person: from.person,
    amountMentioned: from.amountMentioned,
    theirWords: from.theirWords,
    confirmedResponse: from.confirmedResponse,
    answerTo: from.answerTo,
    checkOn: from.checkOn,
    respondBy: from.respondBy,
    evidenceId: from.evidenceId,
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
