import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme';
import { Button, type ButtonProps } from '../controls/Button';
import { Text } from '../display/Text';
import { Stack } from '../layout/Stack';
import { Illustration } from '../pictures/Illustration';
import type { IllustrationName } from '../pictures/illustrations';

export interface EmptyStateProps extends PropsWithChildren {
  title: ReactNode;
  /** What to do next. */
  text?: string;
  illustration?: IllustrationName;
  action?: ButtonProps;
}

export function EmptyState(props: EmptyStateProps): ReactElement {
  const { title, text, illustration = 'plate', action, children } = props;
  const styles = useStyles();
  return (
    <Stack gap="l" align="center" justify="center" style={styles.state}>
      <View style={styles.disc}>
        <Illustration name={illustration} size={72} />
      </View>
      <Stack gap="s" align="center" style={styles.words}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {text ? (
          <Text tone="quiet" align="center">
            {text}
          </Text>
        ) : null}
        {children}
      </Stack>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  state: { flexGrow: 1, paddingVertical: space.l },
  disc: { padding: space.xl, borderRadius: radius.pill, backgroundColor: colors.waitingTint },
  words: { width: '100%', maxWidth: 300 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.xs },
}));
