import type { StrandedVisits } from '@samobranka/core/contract/management';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, MainAction, RowGroup, Sheet, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { useManagedVenue } from '../useManagedVenue';

interface StrandedSheetProps {
  stranded: StrandedVisits;
  saving: boolean;
  onSave: () => unknown;
  onClose: () => void;
}

export function StrandedSheet({
  stranded,
  saving,
  onSave,
  onClose,
}: StrandedSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const offset = useManagedVenue().data?.utcOffsetMinutes;
  const unlisted = stranded.count - stranded.visits.length;
  return (
    <Sheet open title={t('manage.stranded.title')} onClose={onClose}>
      <Text tone="quiet">{t('manage.stranded.text')}</Text>
      <RowGroup>
        {stranded.visits.map((visit) => {
          const what =
            visit.kind === 'booking'
              ? t('manage.stranded.booking', { count: visit.partySize })
              : t('manage.stranded.order', { number: visit.number });
          return (
            <ListRow
              key={visit.id}
              icon={visit.kind === 'booking' ? 'calendar' : 'shopping-bag'}
              title={format.dayTime(visit.at, offset)}
              subtitle={dotted([what, visit.name])}
            />
          );
        })}
        {unlisted > 0 && <ListRow tone="quiet" title={t('manage.stranded.more', { unlisted })} />}
      </RowGroup>
      <MainAction label={t('manage.stranded.save')} loading={saving} onPress={onSave} />
    </Sheet>
  );
}
