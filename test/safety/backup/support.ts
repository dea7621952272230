// Backups written and read without the app, and the store on a phone without screens.
import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import { createHash } from 'node:crypto';
import { NEW_DEVICE, USER_TABLES } from '@/domain/records';
import { builtInRules } from '@/domain/quorum/rules';
import { createI18n } from '@/i18n';
import { createStore } from '@/store';
import { failureText } from '@/store/refusal';
import { selectFormatter } from '@/store/selectors';
import { checkBackup, chooseBackup } from '@/store/safety/backup/check';
import { start } from '@/store/lifeCycle/start';
import { VERSION } from '@/domain/upgrade/upgrade';
import { CODE, PIN } from '../../../dev/sample/secrets';
import { createPhone } from '../../support/phone';
import {
  aContact,
  aDebt,
  aDecision,
  aPayment,
  NOW,
  evidenceWithFiles,
  someSettings,
} from '../../support/records';

const IN_PROCESS = { useWebWorkers: false };

export const sha256 = data => createHash('sha256').update(data).digest('hex');
export const bytesOf = data => new Uint8Array(Buffer.from(data));

/** Every table, and a photo for each name. A photo's bytes differ between creditors. */
export function aRecord(creditor, photoNames = ['a.jpg']) {
  const debt = aDebt({ creditor, dueDate: '2027-03-25' });
  return {
    ...Object.fromEntries(USER_TABLES.map(table => [table, []])),
    settings: [someSettings({ remindersOn: true })],
    rules: builtInRules(NOW),
    debts: [debt],
    contacts: [aContact(debt)],
    ...evidenceWithFiles(debt, photoNames),
    decisions: [aDecision(debt)],
    payments: [aPayment(debt)],
    photos: Object.fromEntries(
      photoNames.map(name => [name, bytesOf(`${name} of ${creditor}`)]),
    ),
  };
}

/** What is on the phone, in the form that `aRecord` makes. */
export async function recordOn(phone) {
  const record = { photos: {} };
  for (const table of USER_TABLES) {
    record[table] = await phone.read(table);
  }
  for (const path of await filesIn(phone, /^photos/)) {
    record.photos[path.slice(7)] = await phone.disk.get(`files/${path}`);
  }
  return record;
}

export const filesIn = async (phone, pattern) =>
  (await phone.fileNames()).filter(name => pattern.test(name));

/** Files that a backup or restore has unpacked or not yet packed. */
export const unencrypted = phone =>
  filesIn(phone, /^(scratch\/.*\/|setAside\/incoming)/);

/** A backup's files by name. `fields` replace those at the top of its JSON. */
export function backupFiles({ photos, ...records }, fields) {
  const head = { format: 'fernfold-backup', version: VERSION, createdAt: NOW };
  const json = JSON.stringify({ ...head, leftOut: 0, records, ...fields });
  const files = { 'data.json': json, ...photos };
  const lines = Object.entries(files).map(
    ([name, data]) => `${sha256(data)}  ${name}\n`,
  );
  return { ...files, SHA256SUMS: lines.join('') };
}

/** A file whose content is null is left out. */
export async function zipOf(files, passwordFor = () => CODE) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), IN_PROCESS);
  for (const [name, data] of Object.entries(files)) {
    if (data !== null) {
      const options = { password: passwordFor(name) };
      await zip.add(name, new Uint8ArrayReader(bytesOf(data)), options);
    }
  }
  return zip.close();
}

export const backupOf = (record, fields) => zipOf(backupFiles(record, fields));

export async function textsIn(bytes, password = CODE) {
  const zip = new ZipReader(new Uint8ArrayReader(bytes), IN_PROCESS);
  const texts = {};
  for (const entry of await zip.getEntries()) {
    expect(entry.extraFieldAES.strength).toBe(3);
    const data = await entry.getData(new Uint8ArrayWriter(), { password });
    texts[entry.filename] = Buffer.from(data).toString();
  }
  return texts;
}

/** A phone that has been given CODE, and PIN too if `device.lockOn`. */
export async function phoneWithCode(record, device = {}, options = {}) {
  const phone = createPhone(options);
  const row = { ...NEW_DEVICE, codeVerifier: sha256(CODE), ...device };
  await phone.seed({ ...record, device: [row] });
  await phone.services.keychain.write('recoveryCode', CODE);
  if (device.lockOn) {
    await phone.services.keychain.write('pin', PIN);
  }
  return phone;
}

export async function startStore(phone) {
  phone.reboot();
  const i18n = createI18n();
  const store = createStore(phone.services, i18n);
  const run = thunk => store.dispatch(thunk).finally(phone.idle);
  await run(start());
  return {
    ...store,
    run,
    async check(bytes, code = CODE, name = 'chosen.zip') {
      phone.nextPick(bytes, name);
      return run(checkBackup(await run(chooseBackup()), code, {}));
    },
    /** What the user is told when `work` fails. */
    refusalOf: work =>
      work.then(
        () => 'It was not refused',
        error =>
          failureText(
            error,
            {
              t: i18n.t,
              format: selectFormatter(store.getState()),
            },
            'action.Backup',
          ),
      ),
  };
}
