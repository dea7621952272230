import type { Clock, Services } from '@/services';
import type { SqlDriver } from '@/services/database/driver';
import type { BiometricPrompt } from '@/services/keychain';
import { createLog } from '@/services/log';
import { createArchive } from '../standIns/archive';
import { createKeychain } from '../standIns/keychain';
import { createPreferences } from '../standIns/preferences';
import { createSandbox } from '../standIns/sandbox';
import {
  createScheduler,
  type RecordingScheduler,
} from '../standIns/scheduler';
import { createCamera } from './camera';
import { showDialog } from './dialog';
import { createBrowserDisk } from './disk';
import { createBrowserFiles } from './files';
import { createImages } from './images';
import { createRepository } from './repository';
import { screenReader } from './screenReader';
import { createPrinter, createSharing } from './sharing';
import { createShell } from './shell';
import { choices, localCell, notices } from './state';

export interface PreviewServices extends Services {
  scheduler: RecordingScheduler;
}

const clock: Clock = { now: () => Date.now() };

const permission = async () =>
  choices.notifications.get() ? 'granted' : 'refused';

async function askForFinger({ title, cancel }: BiometricPrompt) {
  const touch = 'Touch the sensor';
  const answer = await showDialog({
    title,
    content: ['A phone asks for a fingerprint here.'],
    buttons: [touch, cancel],
  });
  return answer === touch;
}

async function requestReview() {
  await showDialog({
    title: 'Store review',
    content: ["A phone opens its store's review prompt here."],
  });
}

export function createServices(driver: SqlDriver): PreviewServices {
  const sandbox = createSandbox(createBrowserDisk());
  const preferences = createPreferences(localCell('preferences', {}));
  return {
    archive: createArchive(sandbox),
    camera: createCamera(sandbox),
    clock,
    files: createBrowserFiles(sandbox),
    images: createImages(sandbox),
    keychain: createKeychain(localCell('keychain', {}), {
      enrolled: () => (choices.fingerprint.get() ? 'fingerprint' : null),
      ask: askForFinger,
    }),
    log: createLog(preferences, clock),
    pdf: {
      loadView: async () => ({
        PdfView: (await import('./PdfView')).createPdfView(sandbox),
      }),
    },
    preferences,
    printer: createPrinter(sandbox),
    repository: createRepository(driver),
    review: { request: requestReview },
    scheduler: createScheduler(notices, clock, {
      permission,
      requestPermission: permission,
    }),
    screenReader,
    sharing: createSharing(sandbox),
    shell: createShell(),
  };
}
