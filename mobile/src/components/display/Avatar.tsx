import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { avatarColors, brand } from '../../theme/colors';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  /** A person's place in a group, so that neighbours differ in colour. By default, the initial. */
  seat?: number;
  size?: number;
}

export function Avatar({ name, seat, size = 26 }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = '?'] = name.trim().toUpperCase();
  const backgroundColor = avatarColors[(seat ?? initial.charCodeAt(0)) % avatarColors.length];
  return (
    <View
      accessible
      role="img"
      aria-label={name || initial}
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Text
        variant="strong"
        allowFontScaling={false}
        style={[styles.initial, { fontSize: size * 0.46, lineHeight: size }]}
      >
        {initial}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  circle: { alignItems: 'center', borderRadius: radius.pill },
  initial: { color: brand.white },
}));
