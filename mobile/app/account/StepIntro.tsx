import type { ReactElement } from 'react';
import { Illustration, Stack, Text, type IllustrationName } from '../../src/components';
import { makeStyles, scaled } from '../../src/theme';

interface StepIntroProps {
  illustration: IllustrationName;
  lead?: string;
  headline: string;
}

/** The top of a step of signing in. It is low, to leave the field above the keyboard. */
export function StepIntro({ illustration, lead, headline }: StepIntroProps): ReactElement {
  const styles = useStyles();
  return (
    <Stack gap="xs" padding="s">
      <Illustration name={illustration} size={scaled(56)} style={styles.disc} />
      {lead ? (
        <Text tone="quiet" align="center">
          {lead}
        </Text>
      ) : null}
      <Text variant="heading" align="center">
        {headline}
      </Text>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  disc: {
    alignSelf: 'center',
    marginBottom: space.s,
    padding: space.l,
    borderRadius: radius.pill,
    backgroundColor: colors.waitingTint,
  },
}));
