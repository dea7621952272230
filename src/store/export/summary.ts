import { v4 as uuid } from 'uuid';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import { HISTORY_TABLES } from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import { FORMATS, type Format } from '@/domain/export/formats';
import {
  overallOf,
  type Overall,
  type Summary,
  type SummarySource,
} from '@/domain/export/summary';
import type { Wording } from '@/domain/wording';
import type { Paper, SharedFile } from '@/services';
import { FIRST_DAY } from '@/domain/time/days';
import {
  inSlices,
  partOfProgress,
  stopIfCancelled,
  type Progress,
} from '@/helper/progress';
import { currentDebt, queued, readGradually, type Thunk } from '../job';
import { Refusal } from '../refusal';
import { selectIsLocked, selectRegion, selectSettings } from '../selectors';
import { removeShared, shareFile } from '../share';

const LETTER_COUNTRIES = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

const paperFor = ({ locale }: Region): Paper =>
  LETTER_COUNTRIES.test(locale) ? 'letter' : 'a4';

/** The totals of all debts, with which the preview opens. */
export const readOverall = (): Thunk<Overall> =>
  queued(async ({ services, getState, today }) => {
    const { total, unreadable } =
      await services.repository.paidSince(FIRST_DAY);
    const source = {
      settings: selectSettings(getState()),
      oneDebt: false,
      debts: getState().records.debts,
    };
    return overallOf(source, { paid: total, unreadable }, today);
  });

/** One job, so that balances and payments are of the same moment. */
export const readSummarySource = (
  debtId: string | undefined,
  progress: Progress,
): Thunk<SummarySource> =>
  queued(async job => {
    const { repository } = job.services;
    const filter = debtId ? { debtId } : undefined;
    return {
      settings: selectSettings(job.getState()),
      oneDebt: !!debtId,
      debts: debtId
        ? { records: [currentDebt(job, debtId)], unreadable: 0 }
        : job.getState().records.debts,
      planLines: await repository.read('planLines'),
      ...(await readGradually(repository, HISTORY_TABLES, progress, filter)),
    };
  });

/** Makes a file of the very summary that the user was shown. Not queued, since it reads nothing. */
export const writeSummary =
  (
    summary: Summary,
    format: Format,
    wording: Wording,
    progress: Progress,
  ): Thunk<SharedFile> =>
  async (_dispatch, getState, { services }) => {
    const { files, printer } = services;
    const { extension, mimeType, content } = FORMATS[format];
    // A new name each time: an app that was handed an earlier file must never read this one.
    const name = `fernfold-${summary.preparedOn}-${uuid().slice(0, 8)}`;
    const path = files.path('outbox', `${name}.${extension}`);

    try {
      const text = await inSlices(
        content(summary, wording),
        partOfProgress(progress, 0, 0.8),
      );
      progress.onProgress?.(0.8);
      await (format === 'pdf'
        ? printer.toPdf(text, path, paperFor(selectRegion(getState())))
        : files.writeText(path, text));
      stopIfCancelled(progress);
    } catch (error) {
      await files.remove(path).catch(logFailure('export.removeFile'));
      stopIfCancelled(progress);
      throw new Refusal(
        ({ t }) =>
          t(
            isDiskFull(error)
              ? 'export.screen.noSpace'
              : 'export.screen.fileFailed',
          ),
        error,
      );
    }
    return { path, mimeType, title: wording.t('export.subject') };
  };

export const shareSummary =
  (file: SharedFile): Thunk =>
  async (_dispatch, getState, { services }) => {
    // The app may have locked while the file was made, and a share sheet would show it above the lock.
    if (selectIsLocked(getState())) {
      return removeShared(services.files, file.path);
    }
    await shareFile(services, file).catch(error => {
      throw new Refusal(({ t }) => t('export.screen.shareFailed'), error);
    });
  };
