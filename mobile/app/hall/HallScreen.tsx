import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, PillSwitch } from '../../src/components';
import { useMe } from '../../src/hooks/useMe';
import { dotted } from '../../src/i18n/dotted';
import { BillBoard } from '../bills/bill-board/BillBoard';
import { StaffBookings } from '../bookings/staff-bookings/StaffBookings';
import type { HallSection, ScreenProps, TabParams } from '../navigation/params';
import { OrderQueue } from '../orders/order-queue/OrderQueue';
import { StaffPosts } from '../posts/staff-posts/StaffPosts';
import { TodayTakings } from '../reports/TodayTakings';
import { useWaitingCounts } from './useWaitingCounts';

const SECTIONS: Record<HallSection, ComponentType> = {
  bookings: StaffBookings,
  preorders: OrderQueue,
  bills: BillBoard,
  posts: StaffPosts,
};

type HallProps = CompositeScreenProps<BottomTabScreenProps<TabParams, 'Hall'>, ScreenProps<'Tabs'>>;

/** The staff's tab. */
export function HallScreen({ route, navigation }: HallProps): ReactElement {
  const { t } = useTranslation();
  const venue = useMe().data?.venue;
  const waiting = useWaitingCounts();
  const shown = route.params?.section ?? 'bookings';
  const Section = SECTIONS[shown];
  const options = (Object.keys(SECTIONS) as HallSection[]).map((value) => ({
    value,
    label: dotted([t(`common.hall.${value}`), waiting[value]]),
  }));

  return (
    <Page
      title={venue?.name ?? t('common.tabs.Hall')}
      subtitle={<TodayTakings />}
      actions={
        <IconButton
          icon="settings"
          label={t('common.hall.settings')}
          onPress={() => navigation.navigate('VenueSettings')}
        />
      }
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
