import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONT, SIZE, SPACE, TEXT_SIZE, themedStyles, useTheme } from '@/theme';
import { useOutOfReach } from '../overlay/Layer';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare text input in the app's type. It has no `maxLength`, which would cut pasted text. */
export function Input({ style, ...rest }: InputProps): ReactNode {
  const { colors, dark } = useTheme();
  const styles = useStyles();
  const outOfReach = useOutOfReach();
  return (
    <TextInput
      autoComplete="off"
      // A phone would swap a name for the nearest word that it knows.
      {...(rest.autoCapitalize === 'words' && { autoCorrect: false })}
      disableFullscreenUI
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.ink.neutral}
      {...rest}
      // Android's inputs ignore `focusable`, but a read-only one is disabled.
      {...(outOfReach && { readOnly: true })}
      style={[styles.input, rest.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = themedStyles(({ colors, textScale, scale }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    fontFamily: FONT.medium,
    fontSize: TEXT_SIZE.body * textScale,
    color: colors.text,
    // The field's own border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 80 * scale,
    maxHeight: 220 * scale,
    paddingTop: SPACE.md,
    verticalAlign: 'top',
  },
}));
