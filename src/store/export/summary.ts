import { v4 as uuid } from 'uuid';
import { isDiskFull } from '@/helper/errors';
import { logFailure } from '@/helper/log';
import { HISTORY_TABLES } from '@/domain/records';
import type { Region } from '@/domain/wording/region';
import { FORMATS, type Format } from '@/domain/export/formats';
import type { Summary, SummarySource } from '@/domain/export/summary';
import type { Wording } from '@/domain/wording';
import type { Paper } from '@/services';
import { currentDebt, queued, readTables, type Thunk } from '../job';
import { Refusal } from '../refusal';
import { selectRegion, selectSettings } from '../selectors';
import { shareFile } from '../share';

const LETTER_COUNTRIES = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)\b/;

const paperFor = ({ locale }: Region): Paper =>
  LETTER_COUNTRIES.test(locale) ? 'letter' : 'a4';

/** One job, so that balances and payments are of the same moment. */
export const readSummarySource = (debtId?: string): Thunk<SummarySource> =>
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
      ...(await readTables(repository, HISTORY_TABLES, filter)),
    };
  });

/** Shares the very summary that the user was shown. Not queued: no save waits for a share sheet. */
export const shareSummary =
  (summary: Summary, format: Format, wording: Wording): Thunk =>
  async (_dispatch, getState, { services }) => {
    const { files, printer } = services;
    const { extension, mimeType, content } = FORMATS[format];
    // A new name each time: an app that was handed an earlier file must never read this one.
    const name = `fernfold-${summary.preparedOn}-${uuid().slice(0, 8)}`;
    const path = files.path('outbox', `${name}.${extension}`);

    try {
      const text = content(summary, wording);
      await (format === 'pdf'
        ? printer.toPdf(text, path, paperFor(selectRegion(getState())))
        : files.writeText(path, text));
    } catch (error) {
      await files.remove(path).catch(logFailure('export.removeFile'));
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

    const title = wording.t('export.subject');
    await shareFile(services, { path, mimeType, title }).catch(error => {
      throw new Refusal(({ t }) => t('export.screen.shareFailed'), error);
    });
  };
