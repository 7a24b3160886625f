import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PillSwitch } from '../../src/components';
import { MyBills } from '../bills/my-bills/MyBills';
import { MyBookings } from '../bookings/my-bookings/MyBookings';
import type { TabParams, VisitsSection } from '../navigation/params';
import { MyOrders } from '../orders/my-orders/MyOrders';

const SECTIONS: Record<VisitsSection, ComponentType> = {
  bookings: MyBookings,
  preorders: MyOrders,
  bills: MyBills,
};

export function VisitsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParams, 'Visits'>): ReactElement {
  const { t } = useTranslation();
  const shown = route.params?.section ?? 'bookings';
  const Section = SECTIONS[shown];
  const options = (Object.keys(SECTIONS) as VisitsSection[]).map((value) => ({
    value,
    label: t(`common.visits.${value}`),
  }));

  return (
    <Page
      title={t('common.visits.title')}
      header={
        <PillSwitch
          options={options}
          value={shown}
          onChange={(section) => navigation.setParams({ section })}
        />
      }
    >
      <Section />
    </Page>
  );
}
