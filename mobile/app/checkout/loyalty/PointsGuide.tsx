import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Illustration, ListRow, RowGroup, SectionTitle } from '../../../src/components';

const TOPICS = [
  { key: 'earn', illustration: 'card' },
  { key: 'value', illustration: 'coin' },
  { key: 'spend', illustration: 'gift' },
] as const;

export function PointsGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('loyalty.guide.title')} />
      <RowGroup>
        {TOPICS.map(({ key, illustration }) => (
          <ListRow
            key={key}
            leading={<Illustration name={illustration} size={36} />}
            title={t(`loyalty.guide.${key}.title`)}
            subtitle={t(`loyalty.guide.${key}.text`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
