import { venueFields } from '@samobranka/core/contract/management';
import { formatRoubles, ROUBLE } from '@samobranka/core/rules/money';
import { POINT, pointsCap, pointsEarned } from '@samobranka/core/rules/points';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Notice, SwitchField } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { PresetNumberField } from '../form/PresetNumberField';
import { SettingsForm } from '../form/SettingsForm';
import { SettingsPage, type VenueProps } from '../form/SettingsPage';
import { HintCard } from '../HintCard';

const EXAMPLE_BILL = 2000 * ROUBLE;
const RATE_PRESETS = [3, 5, 7, 10];
const CAP_PRESETS = [20, 30, 50, 100];

const schema = venueFields.pick({ loyaltyPartner: true, bonusRatePct: true, maxPointsPct: true });

function PointsExample({
  control,
}: {
  control: Control<z.output<typeof schema>>;
}): ReactElement | null {
  const { t } = useTranslation();
  const terms = schema.safeParse(useWatch({ control })).data;
  if (!terms?.loyaltyPartner) return null;
  return (
    <HintCard
      illustration="gift"
      title={t('manage.loyalty.example', { bill: formatRoubles(EXAMPLE_BILL) })}
      text={t('manage.loyalty.outcome', {
        count: pointsEarned(EXAMPLE_BILL, terms.bonusRatePct),
        cap: formatRoubles(pointsCap(EXAMPLE_BILL, terms.maxPointsPct) * POINT),
      })}
    />
  );
}

function LoyaltySettingsForm({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useSchemaForm(schema, { defaultValues: venue });
  const { control } = form;
  const isPartner = useWatch({ control, name: 'loyaltyPartner' });

  return (
    <SettingsForm form={form}>
      <SwitchField
        control={control}
        name="loyaltyPartner"
        label={t('manage.loyalty.partner')}
        hint={t('manage.loyalty.partnerHint')}
      />
      {venue.loyaltyPartner && !isPartner && <Notice text={t('manage.loyalty.leaving')} />}
      <PresetNumberField
        control={control}
        name="bonusRatePct"
        kind="decimal"
        label={t('manage.loyalty.rate')}
        hint={t('manage.loyalty.rateHint')}
        presets={RATE_PRESETS}
        formatPreset={format.percent}
      />
      <PresetNumberField
        control={control}
        name="maxPointsPct"
        kind="decimal"
        label={t('manage.loyalty.cap')}
        hint={t('manage.loyalty.capHint')}
        presets={CAP_PRESETS}
        formatPreset={format.percent}
      />
      <PointsExample control={control} />
    </SettingsForm>
  );
}

export function LoyaltySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return <SettingsPage title={t('manage.loyalty.title')} body={LoyaltySettingsForm} />;
}
