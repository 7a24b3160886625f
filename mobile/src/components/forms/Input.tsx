import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { makeStyles, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from '../../theme/type';
import { Text } from '../display/Text';
import { Row, Stack } from '../layout/Stack';
import { FieldError } from './FieldError';
import { TextBox, type TextBoxProps } from './TextBox';
import { useReportUnsavedText } from './unsaved-text';

export interface InputProps extends Omit<TextBoxProps, 'style'> {
  label: string;
  value: string;
  error?: string | null;
  /** A quiet line underneath, while there is no error. */
  hint?: string | null;
  /** Shows how much of `maxLength` is used. A multiline input does by default. */
  counter?: boolean;
  /** Takes the room that its neighbours in a row leave. */
  grow?: boolean;
}

/** Its label rests inside it, and floats up once there is a cursor or text. */
export function Input(props: InputProps): ReactElement {
  const { label, error, hint, counter = props.multiline, grow, placeholder, ...box } = props;
  const styles = useStyles();
  const { space, type } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [focused, setFocused] = useState(false);
  const [edited, setEdited] = useState(false);
  useReportUnsavedText(edited && box.value !== '');
  const floating = focused || box.value !== '';
  const restingStyle = box.multiline ? styles.restingOnFirstLine : styles.restingCentered;
  const paddingTop = space.s + type.caption.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <Stack gap="xs" grow={grow}>
      <View style={[styles.frame, focused && styles.focused, !!error && styles.invalid]}>
        <TextBox
          aria-label={label}
          {...box}
          placeholder={floating ? placeholder : undefined}
          onChangeText={(text) => {
            setEdited(true);
            box.onChangeText?.(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            box.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            box.onBlur?.(event);
          }}
          style={[styles.box, box.multiline && styles.multiline, { paddingTop }]}
        />
        <Row aria-hidden style={[styles.label, !floating && restingStyle]}>
          <Text variant={floating ? 'caption' : 'body'} tone="quiet" lines={1} grow>
            {label}
          </Text>
          {counter && box.maxLength ? (
            <Text variant="caption" tabular>{`${box.value.length} / ${box.maxLength}`}</Text>
          ) : null}
        </Row>
      </View>
      <FieldError message={error} />
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  frame: {
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.bad, boxShadow: `0 0 0 1px ${colors.bad}` },
  box: { minHeight: size.input - 2, paddingHorizontal: space.card, paddingBottom: space.s },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  label: {
    position: 'absolute',
    top: 0,
    left: space.card,
    right: space.card,
    paddingTop: space.s,
    pointerEvents: 'none',
    // Long text scrolls away under the label.
    backgroundColor: colors.card,
  },
  restingCentered: { paddingTop: 0, bottom: 0 },
  restingOnFirstLine: { paddingTop: 0, minHeight: size.input - 2 },
}));
