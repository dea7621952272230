import { patternsOf } from './words';

const AMOUNT = '[\\d.,\\s]*(US)?\\$[\\d.,\\s]*';
const PRESSABLE = ['button', 'tab', 'radio', 'switch', 'checkbox'];

/** Runs in the page. Playwright would wait for the shield too, but scrolls about while it does. */
async function untilUncovered(control) {
  const covered = () => {
    const { x, y, width, height } = control.getBoundingClientRect();
    const top = document.elementFromPoint(x + width / 2, y + height / 2);
    return top?.dataset.testid === 'tap-shield';
  };
  while (covered()) {
    await new Promise(requestAnimationFrame);
  }
}

export async function tapOnce(control) {
  await control.evaluate(untilUncovered);
  await control.click();
}

/**
 * Uses the app by what it says. Each name is a key in the language's JSON, whose
 * placeholders match anything, or else the words themselves.
 */
export function userOf(page, language = 'en', tap = tapOnce) {
  const app = page.locator('#app');
  const pattern = patternsOf(language);

  /** A row's name goes on after its title, and may start with an amount due. */
  const control = name =>
    PRESSABLE.map(role =>
      app.getByRole(role, {
        name: new RegExp(`^(${AMOUNT} )?${pattern(name)}($|[ :])`),
      }),
    )
      .reduce((all, one) => all.or(one))
      .first();
  const field = name =>
    app
      .getByLabel(new RegExp(`^${pattern(name)}$`))
      .and(page.locator(':is(input, textarea):not([inert] *):visible'));
  const text = name =>
    app
      .getByText(new RegExp(pattern(name)))
      .and(page.locator(':not([inert] *)'))
      .filter({ visible: true })
      .first();

  return {
    page,
    control,
    field,
    text,
    see: name => text(name).waitFor(),
    async press(...names) {
      for (const name of names) {
        await tap(control(name));
      }
    },
    async type(name, value) {
      await field(name).fill(value);
      await field(name).blur();
    },
    /** Presses a control that opens the camera or the file picker, and answers it. */
    async give(name, file) {
      const chooser = page.waitForEvent('filechooser');
      await tap(control(name));
      await (await chooser).setFiles(file);
    },
    closeShareSheet: () =>
      page.locator('dialog').getByRole('button', { name: 'Close' }).click(),
  };
}

/** Waits until nothing on the page has moved for two frames. */
export const atRest = page =>
  page.evaluate(async () => {
    await document.fonts.ready;
    let before;
    for (let still = 0; still < 2;) {
      await new Promise(requestAnimationFrame);
      const now = [...document.querySelectorAll('#app [dir]')]
        .map(text => Object.values(text.getBoundingClientRect().toJSON()))
        .join();
      still = now === before ? still + 1 : 0;
      before = now;
    }
  });
