import type { ReactElement } from 'react';
import { Text } from '../display/Text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <Text variant="caption" tone="bad" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
