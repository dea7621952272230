// What a stop is made of. A name is a key in the language's JSON, whose placeholders match
// anything, or else the words themselves. Any function of the phone is a step too.
import { fireEvent, screen } from '@testing-library/react-native';
import { LONGEST_LANGUAGE, patternsOf } from '../browser/support/words';
import * as app from '../support/app';

const pattern = patternsOf(LONGEST_LANGUAGE);

/** Opens a route straight above Home. Close any sheet first. */
export const open = (name, params) => () => {
  const { navigation } = screen.UNSAFE_root.find(
    ({ props }) => props.route?.name === 'Tabs' && props.navigation,
  ).props;
  const [tabs] = navigation.getState().routes;
  return app.settle(() =>
    navigation.reset({ index: 1, routes: [tabs, { name, params }] }),
  );
};

export const press =
  (...names) =>
  async () => {
    for (const name of names) {
      const starts = new RegExp(`^${pattern(name)}($|[ :,])`);
      const control = [
        ...screen.queryAllByLabelText(starts),
        ...screen.queryAllByText(starts),
      ].find(isPressable);
      if (!control) {
        throw new Error(`There is no “${name}” to press`);
      }
      await app.settle(() => fireEvent.press(control));
    }
  };

const isPressable = view =>
  !!view && (!!view.props.onClick || isPressable(view.parent));

export const type = (name, text) => () =>
  app.type(new RegExp(`^${pattern(name)}$`), text);

export const see = name => () => screen.getAllByText(new RegExp(pattern(name)));
