import { useNavigation } from '@react-navigation/native';
import type { LoyaltyBalance } from '@samobranka/core/contract/loyalty';
import type { WholeMenu } from '@samobranka/core/contract/menus';
import {
  MAX_KITCHEN_NOTE,
  MAX_PICKUP_NAME,
  preorderTarget,
} from '@samobranka/core/contract/preorders';
import { formatRoubles } from '@samobranka/core/rules/money';
import { cardCharge } from '@samobranka/core/rules/points';
import { pickupFault, soonestPickup } from '@samobranka/core/rules/preorders';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Field, Notice, Scroll, SectionTitle } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import { useNow } from '../../../src/hooks/useNow';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { dishesRemoved, pickupChosen, pointsToggled, selectCart } from '../../../src/state/cart';
import { useAppDispatch, useAppStore } from '../../../src/state/store';
import { CartLines } from './CartLines';
import { PickupTime } from './PickupTime';
import { PointsSwitch } from './PointsSwitch';
import { calculateApplicablePoints, priceCart } from './price-cart';
import type { CartContents } from './useCartContents';

const fields = preorderTarget.pick({ pickupName: true, note: true }).required();

interface CartFormProps {
  cart: CartContents;
  menu: WholeMenu;
  loyalty: LoyaltyBalance | undefined;
}

export function CartForm({ cart, menu, loyalty }: CartFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const ownName = useMe().data?.displayName;
  const { pickupAt, usesPoints = false } = cart;
  // Read without subscribing: only the form's default values need these two.
  const { pickupName = ownName, note = '' } = selectCart(useAppStore().getState()) ?? {};
  const { control, subscribe, handleSubmit } = useSchemaForm(fields, {
    defaultValues: { pickupName, note },
  });

  // What is typed goes straight into the cart, to survive leaving the screen or the app.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => dispatch(pickupChosen(values)),
      }),
    [dispatch, subscribe],
  );

  const { venue } = menu;
  const { lines, unavailable, count, total } = priceCart(cart.lines, menu.items);
  const applicablePoints = loyalty ? calculateApplicablePoints(total, loyalty) : 0;
  const pointsUsed = usesPoints ? applicablePoints : 0;
  const charge = cardCharge({ subtotal: total, pointsUsed, tip: 0 });
  const deductionNote = t('orders.cart.pointsDeducted', {
    amount: formatRoubles(total),
    points: t('loyalty.points', { count: pointsUsed }),
  });
  const fault = pickupAt ? pickupFault(venue, new Date(pickupAt), now) : null;

  function obstacle(): string | null {
    if (!venue.takesOrders || !soonestPickup(venue, now)) return t('orders.notTaking');
    if (unavailable.length > 0) return t('orders.cart.removeFirst');
    return fault && t('orders.pickup.chooseAnother');
  }

  return (
    <>
      <Scroll>
        {unavailable.length > 0 && (
          <Notice
            tone="bad"
            text={t(count > 0 ? 'orders.cart.unavailable' : 'orders.cart.allUnavailable', {
              names: unavailable.map(({ name }) => name).join(', '),
            })}
            action={{
              label: t('orders.cart.removeUnavailable'),
              onPress: () => dispatch(dishesRemoved(unavailable.map((line) => line.menuItemId))),
            }}
          />
        )}
        <CartLines lines={lines} venue={venue} />
        {loyalty && applicablePoints > 0 && (
          <PointsSwitch
            applicablePoints={applicablePoints}
            balance={loyalty.balance}
            value={usesPoints}
            onChange={(isOn) => dispatch(pointsToggled(isOn))}
          />
        )}
        <SectionTitle title={t('orders.pickup.title')} />
        <PickupTime
          kitchen={venue}
          now={now}
          value={pickupAt}
          fault={fault}
          onChange={(chosen) => dispatch(pickupChosen({ pickupAt: chosen }))}
        />
        <Field
          control={control}
          name="pickupName"
          label={t('orders.cart.name')}
          hint={t('orders.cart.nameHint')}
          maxLength={MAX_PICKUP_NAME}
          autoCapitalize="words"
          autoComplete="given-name"
        />
        <Field
          control={control}
          name="note"
          label={t('orders.cart.note')}
          maxLength={MAX_KITCHEN_NOTE}
          multiline
        />
      </Scroll>
      <BottomAction
        label={t('orders.cart.toCheckout', { amount: formatRoubles(charge) })}
        blockedBy={obstacle()}
        note={pointsUsed > 0 ? deductionNote : null}
        needsNetwork={false}
        onPress={handleSubmit((details) => {
          dispatch(pickupChosen(details));
          navigation.navigate('Checkout', { type: 'preorder', pointsUsed });
        })}
      />
    </>
  );
}
