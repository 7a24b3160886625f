import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentType, ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../../theme/type';

export interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** Bare editable text in our font. Inside a sheet it also lifts the sheet above the keyboard. */
export function TextBox({ style, ...input }: TextBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const inSheet = useBottomSheetInternal(true) !== null;
  const Box = (inSheet ? BottomSheetTextInput : TextInput) as ComponentType<TextBoxProps>;
  return (
    <Box
      placeholderTextColor={colors.quiet}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, style]}
      {...input}
    />
  );
}

const useStyles = makeStyles(({ colors, type }) => ({
  text: {
    fontFamily: type.input.fontFamily,
    fontSize: type.input.fontSize,
    color: colors.text,
    // The frame around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
