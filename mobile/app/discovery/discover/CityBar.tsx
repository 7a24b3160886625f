import { useNavigation } from '@react-navigation/native';
import type { City } from '@samobranka/core/catalogue/cities';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconButton, Row, Tap, Text } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { makeStyles } from '../../../src/theme';
import { InboxButton } from '../../account/inbox/InboxButton';
import { CityPicker } from '../CityPicker';

export function CityBar({ city }: { city: City }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const name = city.name[useLanguage()];
  const [picking, setPicking] = useState(false);
  return (
    <Row gap="none" style={styles.bar}>
      <Tap
        aria-label={t('discovery.city.current', { name })}
        onPress={() => setPicking(true)}
        style={styles.city}
      >
        <Icon name="map-pin" size={18} tone="accentFill" />
        <Text variant="heading" lines={1}>
          {name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Tap>
      <IconButton
        icon="maximize"
        label={t('discovery.scan')}
        onPress={() => navigation.navigate('PayBill')}
      />
      <InboxButton />
      <CityPicker open={picking} onClose={() => setPicking(false)} />
    </Row>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: { marginRight: -space.m },
  city: {
    flex: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
}));
