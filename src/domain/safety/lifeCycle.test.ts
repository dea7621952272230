import { lifeStateOf } from './lifeCycle';

const NOTHING = {
  reset: 'none',
  database: 'blank',
  backupWaiting: false,
  restoreBegun: false,
  wasSetUp: false,
};

test.each([
  [{}, 'newInstall'],
  [{ reset: 'done' }, 'newInstall'],
  [{ database: 'filled' }, 'inUse'],
  [{ database: 'filled', backupWaiting: true, restoreBegun: true }, 'inUse'],
  [{ wasSetUp: true }, 'recordLost'],
  [{ wasSetUp: true, restoreBegun: true }, 'recordLost'],
  [{ restoreBegun: true }, 'firstRestoreCutShort'],
  [{ backupWaiting: true, wasSetUp: true }, 'restoreUnfinished'],
  [{ backupWaiting: true, database: 'unavailable' }, 'restoreUnfinished'],
  [{ backupWaiting: true, database: 'damaged' }, 'damaged'],
  [{ database: 'newer' }, 'newer'],
  [{ database: 'unavailable' }, 'unavailable'],
  [
    { reset: 'asked', database: 'unopened', backupWaiting: true },
    'resetUnfinished',
  ],
  [{ reset: 'done', database: 'unavailable' }, 'noDatabaseAfterReset'],
])('%j is %s', (found, state) => {
  expect(lifeStateOf({ ...NOTHING, ...found })).toBe(state);
});
