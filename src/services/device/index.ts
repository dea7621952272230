import type { Services } from '@/services';
import { createSqlRepository } from '@/services/database';
import { createLog } from '../log';
import { archive } from './archive';
import { camera } from './camera';
import { clock } from './clock';
import { files } from './files';
import { images } from './images';
import { keychain } from './keychain';
import { createPreferences } from './preferences';
import { printer } from './printer';
import { review } from './review';
import { createScheduler } from './scheduler';
import { screenReader } from './screenReader';
import { sharing } from './sharing';
import { shell } from './shell';
import { createSqliteDriver } from './sqliteDriver';

export function createDeviceServices(): Services {
  const preferences = createPreferences();
  return {
    archive,
    camera,
    clock,
    files,
    images,
    keychain,
    log: createLog(preferences, clock),
    pdf: { loadView: () => import('./PdfView') },
    preferences,
    printer,
    repository: createSqlRepository(createSqliteDriver()),
    review,
    scheduler: createScheduler(),
    screenReader,
    sharing,
    shell,
  };
}
