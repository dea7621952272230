// Every service call passes through here, to be logged, waited for or made to go wrong.
import { setImmediate as nextTurn } from 'node:timers/promises';
import { planted } from './log';

/** The calls that change something which outlives the app. */
const STEPS = new Set(
  Object.entries({
    archive: ['pack', 'unpack'],
    files: ['copy', 'move', 'remove', 'clearTemporary', 'writeText'],
    images: ['redraw'],
    keychain: [
      'write',
      'remove',
      'clear',
      'enableBiometrics',
      'disableBiometrics',
    ],
    preferences: ['set', 'clear'],
    printer: ['toPdf'],
    repository: ['open', 'write', 'setAside', 'moveAsideTo', 'destroy'],
    scheduler: ['schedule', 'cancel', 'clear'],
  }).flatMap(([service, methods]) => methods.map(name => `${service}.${name}`)),
);

const SYNCHRONOUS =
  /^(clock|preferences|screenReader|files\.path|scheduler\.onOpen|shell\.(?!openSettings|hideFromSwitcher))/;

const never = () => new Promise(() => {});

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

export function createSwitchboard() {
  const calls = [];
  const known = new Set();
  const running = new Set();
  const traps = [];
  let answered = 0;
  let interruption = null;
  let life = { over: false };

  function setTrap(trap) {
    if (!known.has(trap.name)) {
      throw new Error(`There is no service method ${trap.name}`);
    }
    traps.push(trap);
  }

  function trapFor(name) {
    if (interruption && STEPS.has(name) && --interruption.stepsLeft === 0) {
      interruption.at = name;
      life.over = interruption.how === 'stop';
      return { error: planted(new Error(`The test failed ${name}`)) };
    }
    const index = traps.findIndex(trap => trap.name === name);
    return index < 0 ? {} : traps.splice(index, 1)[0];
  }

  function track(result) {
    const done = result
      .catch(() => {})
      .then(() => {
        running.delete(done);
        answered++;
      });
    running.add(done);
    return result;
  }

  function route(name, method, caller) {
    known.add(name);
    return (...args) => {
      const { error, released } = caller.over ? {} : trapFor(name);
      const synchronous = SYNCHRONOUS.test(name);
      if (caller.over) {
        if (!synchronous) {
          return never();
        }
        return STEPS.has(name) ? undefined : method(...args);
      }
      calls.push({ name, args });
      if (synchronous) {
        if (error) {
          throw error;
        }
        return method(...args);
      }
      const run = () => (caller.over ? never() : track(method(...args)));
      return error ? Promise.reject(error) : (released?.then(run) ?? run());
    };
  }

  return {
    calls,
    answered: () => answered,

    /** Kills the app that held the earlier services: its calls never answer again. */
    connect(services) {
      life.over = true;
      life = { over: false };
      return mapValues(services, (service, serviceName) =>
        mapValues(service, (method, methodName) =>
          route(`${serviceName}.${methodName}`, method, life),
        ),
      );
    },

    failNext(name, error = new Error(`The test failed ${name}`)) {
      setTrap({ name, error: planted(error) });
    },

    holdNext(name) {
      let release;
      setTrap({ name, released: new Promise(resolve => (release = resolve)) });
      return release;
    },

    interrupt(how, step) {
      const armed = { how, stepsLeft: step, at: null };
      interruption = armed;
      return () => {
        interruption = null;
        return armed.at;
      };
    },

    async idle() {
      do {
        await Promise.all(running);
        await nextTurn();
      } while (running.size > 0);
    },
  };
}
