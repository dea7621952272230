// A phone in memory: every service, with the real SQL on sql.js. It draws nothing, so store
// tests can use it too. `app.tsx` runs the app on it.
//
//   const phone = createPhone({ region: { locale: 'de-DE' } });   // any of DEFAULTS
//   phone.services                      what App or the store is handed
//   phone.set({ freeSpace: 0 })         changes any of DEFAULTS later
//
// Storage
//   await phone.seed({ debts: [aDebt()], settings: [someSettings()], photos: { 'a.jpg': PHOTO } })
//                                       adds settings and built-in rules if there are none;
//                                       also takes a Change[]
//   await phone.read('debts')           the readable records
//   await phone.sql('UPDATE …', [1])    raw SQL; resolves with any rows
//   await phone.fileNames()             such as ['photos/a.jpg']; `phone.disk` has the bytes
//   await phone.reminders()             what is scheduled, soonest first
//
// What the user does in the system's windows. Unasked, they take PHOTO, cancel the picker, save and share.
//   phone.nextPhoto(bytes | { type: 'refused', permanent: false })
//   await phone.losePhoto(bytes)        takes a photo that the app is never told of
//   phone.nextPick(text | bytes, name?)
//   phone.nextPickMany({ 'a.jpg': bytes, 'b.pdf': bytes })
//   phone.nextSave({ type: 'cancelled' })
//   phone.nextShare('cancelled')
//
// What the app did
//   phone.shared                        [{ name, mimeType, title, bytes, text }]
//   phone.saved                         [{ name, mimeType, bytes }]
//   phone.printed                       [{ html, paper }]
//   phone.announced                     ['…']
//   phone.callsTo('review.request')     the arguments of each call
//
// Faults
//   phone.failNext('repository.write', error?)
//   const release = phone.holdNext('archive.pack')     the call waits until released
//   expectLogged('database.open')       see log.ts
//   atEveryStep(…)                      see faults.ts
//   await phone.idle()                  resolves when no service call is running
//   phone.reboot()                      kills the app; `phone.services` is then a new set
import { randomBytes, randomUUID } from 'node:crypto';
import { basename } from 'node:path/posix';
import { createLog } from '@/services/log';
import { createArchive } from '../../dev/standIns/archive';
import { memoryCell } from '../../dev/standIns/cell';
import { createMemoryDisk } from '../../dev/standIns/disk';
import { createFiles } from '../../dev/standIns/files';
import { createKeychain } from '../../dev/standIns/keychain';
import { createPreferences } from '../../dev/standIns/preferences';
import { createSandbox } from '../../dev/standIns/sandbox';
import { createScheduler } from '../../dev/standIns/scheduler';
import { createImages, createPdf } from './documentServices';
import { watchLog } from './log';
import { createPhoneDatabase } from './phoneDatabase';
import { aRegion, NOW } from './records';
import { createSwitchboard } from './switchboard';

const DEFAULTS = {
  now: NOW,
  /** Fields of `aRegion`. `timeZone` also sets the zone of `Date`. */
  region: {},
  /** The permission as it stands, and the user's answer while that is 'unasked'. */
  notifications: 'granted',
  notificationsAnswer: 'granted',
  /** 'fingerprint' or 'face', and whether the sensor knows the user. */
  biometry: null,
  recognised: true,
  readsHeic: true,
  freeSpace: 8e9,
  sandboxPath: '/sandbox',
};

/** The first and last bytes of a JPEG. */
export const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0xff, 0xd9);

const listenOn = listeners => listener => {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

export function createPhone(options = {}) {
  const state = { ...DEFAULTS };
  const next = { photos: [], picks: [], saves: [], shares: [] };
  const seen = { shared: [], saved: [], printed: [], announced: [] };
  const listeners = { foreground: new Set(), back: new Set() };
  const switchboard = createSwitchboard();

  const disk = createMemoryDisk();
  const database = createPhoneDatabase(disk);
  const notices = memoryCell([]);
  const clock = { now: () => state.now };
  const sandbox = createSandbox(disk, {
    root: () => state.sandboxPath,
    freeSpace: () => state.freeSpace,
  });

  const permissions = {
    permission: async () => state.notifications,
    async requestPermission() {
      if (state.notifications === 'unasked') {
        state.notifications = state.notificationsAnswer;
      }
      return state.notifications;
    },
  };

  const lostPath = () => sandbox.path('temporary', 'lost.jpg');

  const lasting = {
    archive: createArchive(sandbox),
    camera: {
      async takePhoto() {
        const photo = next.photos.shift() ?? PHOTO;
        if (photo.type) {
          return photo;
        }
        const path = sandbox.path('temporary', `${randomUUID()}.jpg`);
        await sandbox.write(path, photo);
        return { type: 'taken', path };
      },
      lostPhoto: async () =>
        (await sandbox.find(lostPath())) ? lostPath() : null,
    },
    clock,
    files: createFiles(sandbox, {
      chooseFiles: async () => next.picks.shift() ?? [],
      async saveFile(file) {
        const result = next.saves.shift() ?? { type: 'saved', name: file.name };
        if (result.type === 'saved') {
          const bytes = new Uint8Array(await file.arrayBuffer());
          seen.saved.push({ name: result.name, mimeType: file.type, bytes });
        }
        return result;
      },
      imageUri: path => `file://${path}`,
    }),
    images: createImages(sandbox, () => state.readsHeic),
    keychain: createKeychain(memoryCell({}), {
      enrolled: () => state.biometry,
      ask: async () => state.recognised,
    }),
    pdf: createPdf(sandbox),
    preferences: createPreferences(memoryCell({})),
    printer: {
      async toPdf(html, path, paper) {
        await sandbox.write(path, html);
        seen.printed.push({ html, paper });
      },
    },
    review: { async request() {} },
    screenReader: {
      announce(message) {
        seen.announced.push(message);
      },
      focus() {},
      setCovered() {},
    },
    sharing: {
      async shareAll(paths, title) {
        for (const path of paths) {
          const bytes = await sandbox.read(path);
          seen.shared.push({ name: basename(path), title, bytes });
        }
        return next.shares.shift() ?? 'finished';
      },
      async share({ path, mimeType, title }) {
        const bytes = await sandbox.read(path);
        const text = Buffer.from(bytes).toString();
        seen.shared.push({
          name: basename(path),
          mimeType,
          title,
          bytes,
          text,
        });
        return next.shares.shift() ?? 'finished';
      },
    },
    shell: {
      region: () => aRegion(state.region),
      onForeground: listenOn(listeners.foreground),
      onBack: listenOn(listeners.back),
      async openSettings() {},
      leave() {},
      closeShareSheetAfter() {},
      applyTheme() {},
      async hideFromSwitcher() {},
      secureRandomBytes: count => new Uint8Array(randomBytes(count)),
    },
  };

  const phone = {
    ...seen,
    disk,
    read: database.read,
    sql: database.sql,
    failNext: switchboard.failNext,
    holdNext: switchboard.holdNext,
    interrupt: switchboard.interrupt,
    idle: switchboard.idle,
    answered: switchboard.answered,

    set({ region, ...fields }) {
      Object.assign(state, fields, { region: { ...state.region, ...region } });
      global.setTimeZone(aRegion(state.region).timeZone);
    },

    async seed(records = {}) {
      const { photos = {}, ...tables } = records;
      await database.seed(Array.isArray(records) ? records : tables);
      for (const [name, bytes] of Object.entries(photos)) {
        await sandbox.write(sandbox.path('photos', name), bytes);
      }
    },

    fileNames: async () =>
      (await sandbox.pathsAt(state.sandboxPath))
        .map(path => path.slice(state.sandboxPath.length + 1))
        .sort(),
    reminders: async () =>
      notices
        .get()
        .filter(({ fireAt }) => fireAt > state.now)
        .sort((a, b) => a.fireAt - b.fireAt),
    callsTo: name =>
      switchboard.calls
        .filter(call => call.name === name)
        .map(call => call.args),

    losePhoto: bytes => sandbox.write(lostPath(), bytes),
    nextPhoto: result => next.photos.push(result),
    nextPick: (content, name = 'chosen') =>
      phone.nextPickMany({ [name]: content }),
    nextPickMany: contents =>
      next.picks.push(
        Object.entries(contents).map(
          ([name, content]) => new File([content], name),
        ),
      ),
    nextSave: result => next.saves.push(result),
    nextShare: result => next.shares.push(result),

    /** What the system tells the app. Screen tests use the helpers in `app.tsx`. */
    events: {
      foreground: inForeground =>
        [...listeners.foreground].forEach(listener => listener(inForeground)),
      back: () => [...listeners.back].reverse().some(listener => listener()),
    },

    reboot() {
      listeners.foreground.clear();
      listeners.back.clear();
      const { tap, ...scheduler } = createScheduler(
        notices,
        clock,
        permissions,
      );
      phone.events.notificationTap = tap;
      phone.services = switchboard.connect({
        ...lasting,
        scheduler,
        repository: database.connect(),
      });
      // Not through the switchboard: logging a failure is not a step that can be failed.
      phone.services.log = watchLog(createLog(lasting.preferences, clock));
    },
  };

  phone.set(options);
  phone.reboot();
  return phone;
}
