import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Row, RowGroup, Text } from '../../../src/components';
import { HintCard } from '../HintCard';

const EXAMPLE_ROWS = ['header', 'first', 'second'] as const;
const PRICE_COLUMN_INDEX = 2;

export function FileGuide(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <HintCard
        illustration="receipt"
        title={t('menu.import.guide')}
        text={t('menu.import.guideText')}
      />
      <RowGroup>
        {EXAMPLE_ROWS.map((row) => (
          <Row key={row} padding="xxs">
            {t(`menu.import.example.${row}`)
              .split(';')
              .map((cell, columnIndex) => (
                <Text
                  key={cell}
                  variant={row === 'header' ? 'control' : 'caption'}
                  align={columnIndex === PRICE_COLUMN_INDEX ? 'right' : 'left'}
                  grow
                >
                  {cell}
                </Text>
              ))}
          </Row>
        ))}
      </RowGroup>
      <Text tone="quiet">{t('menu.import.moreColumns')}</Text>
      <Notice tone="good" icon="eye" text={t('menu.import.promise')} />
    </>
  );
}
