import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { haptics } from '../../services/haptics';

export interface TapProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => unknown;
  /** For a choice, as opposed to a move to another screen. */
  haptic?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed. It is a button unless given another role. */
export function Tap({ onPress, haptic, disabled, style, ...pressable }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (haptic) haptics.choice();
        onPress?.();
      }}
      style={({ pressed }) => [disabled && styles.disabled, style, pressed && styles.pressed]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
