import { v4 as uuid } from 'uuid';
import type { Thunk } from './job';
import { shareFile } from './share';

/** Not queued: the log is wanted most when the database does not answer. */
export const shareFailureLog =
  (title: string): Thunk =>
  async (_dispatch, _getState, { services }) => {
    const { files, log } = services;
    const lines = log
      .entries()
      .map(
        ({ at, label, kind }) =>
          `${new Date(at).toISOString()}  ${label}  ${kind}`,
      );
    const path = files.path('outbox', `fernfold-log-${uuid().slice(0, 8)}.txt`);
    await files.writeText(path, [title, '', ...lines, ''].join('\n'));
    await shareFile(services, { path, mimeType: 'text/plain', title });
  };
