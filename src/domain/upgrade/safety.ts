import type { Step } from './step';

/** Version 1 knew neither whether its last backup was kept, nor which code opens it. */
export const withLastBackupUnknown: Step = ({ device }) => ({
  device: device.map(row => ({
    ...row,
    backupName: null,
    backupVerifier: null,
  })),
});
