import path from 'node:path';
import serve from '../../test/browser/support/globalSetup';

export default () =>
  serve({ configFile: path.resolve('playwright.config.ts') });
