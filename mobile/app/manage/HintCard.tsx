import type { ReactElement } from 'react';
import { Card, Illustration, Row, Stack, Text, type IllustrationName } from '../../src/components';

interface HintCardProps {
  illustration: IllustrationName;
  title: string;
  text: string;
}

/** An illustrated explanation, such as a worked example of a setting. */
export function HintCard({ illustration, title, text }: HintCardProps): ReactElement {
  return (
    <Card variant="offer">
      <Row gap="m">
        <Illustration name={illustration} size={48} />
        <Stack gap="xxs" grow>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="waiting">
            {text}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
