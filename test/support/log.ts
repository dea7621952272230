// A test fails if the app logs a failure that the test neither planted nor expected.
//
//   expectLogged('database.open')      this label must be logged before the test ends
const plantedErrors = new WeakSet();
const expected = new Set();
const logged = [];

/** Marks an error that the test itself throws at the app. */
export function planted(error) {
  plantedErrors.add(error);
  return error;
}

export function expectLogged(...labels) {
  labels.forEach(label => expected.add(label));
}

export const watchLog = log => ({
  ...log,
  add(label, error) {
    logged.push({ label, error });
    log.add(label, error);
  },
});

const wasPlanted = error =>
  !!error && (plantedErrors.has(error) || wasPlanted(error.cause));

// The browser tests and the benchmark build phones outside Jest.
global.afterEach?.(() => {
  const entries = logged.splice(0);
  const surprise = entries.find(
    ({ label, error }) => !expected.has(label) && !wasPlanted(error),
  );
  const absent = [...expected].find(one => !entries.some(e => e.label === one));
  expected.clear();
  if (surprise) {
    const { label, error } = surprise;
    throw new Error(`The app logged "${label}": ${error?.stack ?? error}`);
  }
  if (absent) {
    throw new Error(`The app never logged "${absent}"`);
  }
});
