import type { ReactElement, Ref } from 'react';
import { OtpInput, type OtpInputProps, type OtpInputRef } from 'react-native-otp-entry';
import { makeStyles, useTheme } from '../../theme';
import { Stack } from '../layout/Stack';
import { FieldError } from './FieldError';

interface CodeInputProps extends Pick<
  OtpInputProps,
  'onFilled' | 'onTextChange' | 'autoFocus' | 'disabled'
> {
  label: string;
  length?: number;
  error?: string | null;
  ref?: Ref<OtpInputRef>;
}

export function CodeInput({ label, length = 6, error, ...input }: CodeInputProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="s">
      <OtpInput
        type="numeric"
        numberOfDigits={length}
        focusColor={colors.primary}
        textInputProps={{ 'aria-label': label }}
        textProps={{ allowFontScaling: false }}
        theme={{
          containerStyle: styles.row,
          pinCodeContainerStyle: error ? { ...styles.cell, ...styles.invalid } : styles.cell,
          focusedPinCodeContainerStyle: styles.focused,
          pinCodeTextStyle: styles.digit,
        }}
        {...input}
      />
      <FieldError message={error} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, size, space, type }) => ({
  row: { gap: space.s },
  cell: {
    flex: 1,
    height: size.input,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2 },
  invalid: { borderColor: colors.bad },
  digit: { ...type.title, color: colors.text },
}));
