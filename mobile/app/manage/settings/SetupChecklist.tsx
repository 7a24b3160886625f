import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, ProgressBar, Row, Stack, Text } from '../../../src/components';
import type { VenueProps } from '../form/SettingsPage';

/** Leads a new venue to its first order, and goes away once guests can place one. */
export function SetupChecklist({ venue }: VenueProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const steps = [
    { screen: 'VenueHours', done: venue.hours !== null },
    { screen: 'MenuEditor', done: venue.hasMenu },
    { screen: 'PreorderSettings', done: venue.acceptsPreorder },
    { screen: 'VenuePhotos', done: venue.photos.length > 0 },
  ] as const;
  const done = steps.filter((step) => step.done).length;
  // Pre-orders are a choice: a venue that has done all else is not nagged about them.
  if (steps.every((step) => step.done || step.screen === 'PreorderSettings')) return null;

  return (
    <Card variant="deep" gap="s">
      <Row>
        <Text variant="subheading" grow>
          {t('manage.setup.title')}
        </Text>
        <Text variant="caption">{t('manage.setup.progress', { done, all: steps.length })}</Text>
      </Row>
      <ProgressBar label={t('manage.setup.title')} value={done / steps.length} />
      <Stack gap="none">
        {steps.map((step) => (
          <ListRow
            key={step.screen}
            icon={step.done ? 'check-circle' : 'circle'}
            tone={step.done ? 'quiet' : undefined}
            title={t(`manage.setup.${step.screen}`)}
            onPress={step.done ? undefined : () => navigation.navigate(step.screen)}
          />
        ))}
      </Stack>
    </Card>
  );
}
