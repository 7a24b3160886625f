import { venueFields } from '@samobranka/core/contract/management';
import { formatRoubles, ROUBLE } from '@samobranka/core/rules/money';
import { POINT, pointsCap, pointsEarned } from '@samobranka/core/rules/points';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Illustration,
  Notice,
  NumberField,
  Row,
  Stack,
  SwitchField,
  Text,
} from '../../../src/components';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';

const EXAMPLE_BILL = 2000 * ROUBLE;

const loyalty = venueFields.pick({ loyaltyPartner: true, bonusRatePct: true, maxPointsPct: true });

function LoyaltyForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const { loyaltyPartner, bonusRatePct, maxPointsPct } = venue;
  const form = useSchemaForm(loyalty, {
    defaultValues: { loyaltyPartner, bonusRatePct, maxPointsPct },
  });
  const { control } = form;
  const partner = useWatch({ control, name: 'loyaltyPartner' });
  const terms = loyalty.safeParse(useWatch({ control })).data;

  return (
    <SettingsForm form={form}>
      <SwitchField
        control={control}
        name="loyaltyPartner"
        label={t('manage.loyalty.partner')}
        hint={t('manage.loyalty.partnerHint')}
      />
      {loyaltyPartner && !partner && <Notice tone="waiting" text={t('manage.loyalty.leaving')} />}
      <NumberField
        control={control}
        name="bonusRatePct"
        kind="decimal"
        label={t('manage.loyalty.rate')}
        hint={t('manage.loyalty.rateHint')}
      />
      <NumberField
        control={control}
        name="maxPointsPct"
        kind="decimal"
        label={t('manage.loyalty.cap')}
        hint={t('manage.loyalty.capHint')}
      />
      {terms?.loyaltyPartner && (
        <Card variant="offer">
          <Row gap="m">
            <Illustration name="gift" size={48} />
            <Stack gap="xxs" grow>
              <Text variant="strong">
                {t('manage.loyalty.example', { bill: formatRoubles(EXAMPLE_BILL) })}
              </Text>
              <Text variant="caption" tone="waiting">
                {t('manage.loyalty.outcome', {
                  count: pointsEarned(EXAMPLE_BILL, terms.bonusRatePct),
                  cap: formatRoubles(pointsCap(EXAMPLE_BILL, terms.maxPointsPct) * POINT),
                })}
              </Text>
            </Stack>
          </Row>
        </Card>
      )}
    </SettingsForm>
  );
}

export function LoyaltySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.loyalty.title')} body={LoyaltyForm} />;
}
