import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../display/Text';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant="caption" tone="bad" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
