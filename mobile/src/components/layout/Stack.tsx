import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme, type Space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one under another. */
export function Stack({
  gap = 'm',
  padding,
  align,
  justify,
  grow,
  style,
  ...view
}: StackProps): ReactElement {
  const { space } = useTheme();
  const layout: FlexStyle = {
    gap: space[gap],
    padding: padding && space[padding],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...view} />;
}

/** Children side by side. */
export function Row({ wrap, style, ...stack }: StackProps & { wrap?: boolean }): ReactElement {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Stack gap="s" align="center" style={[layout, style]} {...stack} />;
}
