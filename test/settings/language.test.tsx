import { screen } from '@testing-library/react-native';
import es from '@/i18n/es';
import pt from '@/i18n/pt';
import { PIN } from '../../dev/sample/secrets';
import { phoneWithCode } from '../safety/backup/support';
import {
  comeBack,
  launch,
  launchWith,
  leave,
  press,
  pressBack,
  restart,
  type,
} from '../support/app';
import { createPhone } from '../support/phone';
import { aDebt, aDecision, someSettings } from '../support/records';

const alder = aDebt({ confirmedBalance: 124050, dueDate: '2027-03-25' });
const RECORDS = { debts: [alder], decisions: [aDecision(alder)] };

const speaking = (...languages) => ({ region: { languages } });
const shows = text => screen.queryAllByText(text).length > 0;
const tab = name => press(name);

async function choose(name) {
  await tab('Settings');
  await press(/^Language/);
  await press(name);
  await pressBack();
}

async function changePhone(phone, options) {
  await leave();
  phone.set(options);
  await comeBack();
}

test.each([
  [['es', 'en'], 'Te damos la bienvenida a Fernfold'],
  [['ja', 'pt', 'es'], 'Boas-vindas ao Fernfold'],
  [['ja'], 'Welcome to Fernfold'],
])('a phone set to %j opens with “%s”', async (languages, title) => {
  await launch(createPhone(speaking(...languages)));
  expect(screen.getByText(title)).toBeVisible();
});

test('the app follows a change to the phone’s language', async () => {
  const phone = await launchWith(RECORDS);
  await changePhone(phone, speaking('pt'));
  expect(screen.getByText('Próximos vencimentos')).toBeVisible();
});

test('a choice outlasts a restart and the phone’s language, until it is undone', async () => {
  const phone = await launchWith(RECORDS);
  await choose('Español');
  await tab('Inicio');
  await changePhone(phone, speaking('pt'));
  expect(screen.getByText('Próximos vencimientos')).toBeVisible();
  await restart(phone);
  expect(screen.getByText('Próximos vencimientos')).toBeVisible();

  await tab('Ajustes');
  await press(/^Idioma/);
  await press('Como el teléfono');
  expect(screen.getByText(pt.settings.languageNote)).toBeVisible();
});

test.each([
  ['Português', {}, '$1,240.50', /^mar\. 25\b/],
  [
    'Español',
    { locale: 'de-DE', decimalMark: ',', groupingMark: '.' },
    '1.240,50 $',
    /^25 mar\b/,
  ],
])(
  '%s names the months, and keeps the phone’s numbers and order',
  async (name, region, amount, date) => {
    await launchWith(RECORDS, { region });
    await choose(name);
    await tab(/^In[ií]cio/);
    expect([shows(amount), shows(date)]).toEqual([true, true]);
  },
);

describe.each([
  ['Español', 'es', es],
  ['Português', 'pt', pt],
])('after choosing %s', (name, language, words) => {
  const { actions, common, tabs, terms } = words;

  async function openSettings(records = RECORDS) {
    const phone = await launchWith(records);
    await choose(name);
    return phone;
  }

  async function openImport(file) {
    const phone = await openSettings({ debts: [] });
    await press(new RegExp(actions.importDebts));
    phone.nextPick(file);
    await press(common.chooseFile);
    return phone;
  }

  test('a pending reminder is reworded, and keeps its time', async () => {
    const settings = [someSettings({ remindersOn: true })];
    const phone = await launchWith({ ...RECORDS, settings });
    const [before] = await phone.reminders();
    expect(before.body).toBe('A date that you noted is coming up.');
    await choose(name);
    expect(await phone.reminders()).toMatchObject([
      { body: words.reminders.body, fireAt: before.fireAt },
    ]);
  });

  test('all three exports follow, and the CSV imports in English', async () => {
    const phone = await openSettings();
    await press(new RegExp(actions.exportSummary));
    for (const format of Object.values(words.export.screen.formats)) {
      await press(format);
      await press(words.export.screen.share);
    }
    const [text, csv] = phone.shared;
    for (const file of [text.text, csv.text, phone.printed[0].html]) {
      expect(file).toContain(words.export.notice);
      expect(file).toContain(terms.field.dueDate);
      expect(file).toContain(terms.outcome.consider);
      expect(file).not.toMatch(/Confirmed|Needs review|Due date|Payment/);
    }

    const other = await launchWith({ debts: [] });
    await tab('Debts');
    await press(/Import debts/);
    other.nextPick(csv.bytes);
    await press('Choose file');
    await press('Import');
    expect(await other.read('debts')).toMatchObject([
      { confirmedBalance: 124050, dueDate: '2027-03-25', reviewFlags: [] },
    ]);
  });

  test('the built-in rules follow', async () => {
    await openSettings();
    await tab(tabs.Rules);
    expect(Object.values(terms.rule).filter(rule => !shows(rule))).toEqual([]);
  });

  test('a decision saved earlier gives its reasons with the same figures', async () => {
    await openSettings();
    await tab(tabs.Debts);
    await press(/Alder Energy/);
    await press(new RegExp(terms.outcome.consider));
    const reason = words.quorum.reason.fundsEnough
      .replace('{{left}}', () => '$900.00')
      .replace('{{minimum}}', () => '$300.00');
    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.getAllByText(terms.result.pass)).toHaveLength(5);
  });

  test('a spreadsheet headed with the form’s labels is understood', async () => {
    const columns = [
      ['creditor', 'Olmo'],
      ['confirmedBalance', '500.00', 50000],
      ['disputedAmount', '40.00', 4000],
      ['desiredMinPayment', '25.00', 2500],
      ['originalAmount', '900.00', 90000],
      ['dueDate', '2027-03-25'],
      ['receivedDate', '2027-01-20'],
      ['respondBy', '2027-03-15'],
      ['collector', 'Norte'],
      ['reference', 'AB-12'],
      ['notes', 'Carta'],
    ];
    const headings = columns.map(([field]) => terms.field[field]);
    const cells = columns.map(([, cell]) => cell);
    const phone = await openImport(`${headings}\n${cells}`);
    await press(words.import.import);
    expect(await phone.read('debts')).toMatchObject([
      Object.fromEntries(
        columns.map(([field, cell, value = cell]) => [field, value]),
      ),
    ]);
  });

  test('the biometric prompt follows, on a locked start too', async () => {
    const phone = await phoneWithCode(
      { ...RECORDS, settings: [someSettings({ language })] },
      { lockOn: true },
      { biometry: 'fingerprint' },
    );
    const enterPin = async () => {
      for (const digit of PIN) {
        await press(digit);
      }
    };
    await launch(phone);
    await enterPin();
    await tab(tabs.Settings);
    await press(new RegExp(actions.appLock));
    await press(words.lock.fingerprint.label);
    await enterPin();
    await restart(phone);
    const prompt = { title: words.lock.prompt, cancel: common.cancel };
    expect(phone.callsTo('keychain.enableBiometrics')).toEqual([[prompt]]);
    expect(phone.callsTo('keychain.confirmBiometrics')).toEqual([[prompt]]);
  });

  test('validation messages follow, on screen and aloud', async () => {
    const phone = await openSettings();
    await tab(tabs.Debts);
    await press(actions.addDebt);
    await type(terms.field.confirmedBalance, '-5');
    await press(words.debtForm.save);
    for (const message of [
      words.fields.creditorRequired,
      words.fields.amount.negative,
    ]) {
      expect(screen.getByText(message)).toBeVisible();
      expect(phone.announced.at(-1)).toContain(message);
    }
  });

  test('the privacy policy follows', async () => {
    const { title, ...parts } = words.privacy;
    await openSettings();
    await press(title);
    const passages = Object.values(parts).flatMap(Object.values);
    expect(passages.filter(passage => !shows(passage))).toEqual([]);
  });

  test('a creditor’s name stays as typed inside a sentence', async () => {
    const creditor = '{{name}} $t(a) $& <b> {{creditor}}';
    await openSettings({ debts: [aDebt({ creditor })] });
    await tab(tabs.Debts);
    await press(/<b>/);
    await press(common.edit);
    await press(words.debtForm.delete.action);
    const sentence = words.debtForm.delete.text.replace(
      '{{creditor}}',
      () => creditor,
    );
    expect(screen.getByText(sentence)).toBeVisible();
  });

  test('a cell that names another placeholder of its sentence stays as typed', async () => {
    const cell = '{{column}} {{reason}} $&';
    await openImport(`Creditor,Balance\nOlmo,10\nPino,20\nRoble,${cell}`);
    expect(screen.getByText(`“${cell}”`, { exact: false })).toHaveTextContent(
      /” e[nm] “Balance” /,
    );
  });
});
