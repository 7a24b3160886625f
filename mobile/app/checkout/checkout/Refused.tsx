import { StackActions, useNavigation } from '@react-navigation/native';
import type { Target } from '@samobranka/core/contract/checkout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, Button, EmptyState, Scroll } from '../../../src/components';
import type { ApiError } from '../../../src/services/api';
import { dishesRemoved } from '../../../src/state/cart';
import { useAppDispatch } from '../../../src/state/store';

interface RefusedProps {
  target: Target;
  refusal: ApiError;
  onMended: () => void;
}

/** Stands in place of the form when the server will not price what is being paid for. */
export function Refused({ target, refusal, onMended }: RefusedProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const dishId = refusal.details?.menuItemId as string | undefined;
  const hasOtherDishes = target.type === 'preorder' && target.lines.length > 1;
  const mendable = dishId !== undefined && hasOtherDishes;

  function leave(): void {
    if (target.type === 'bill') navigation.goBack();
    else if (refusal.code !== 'already_paid') navigation.dispatch(StackActions.popTo('Cart'));
    else
      navigation.navigate(
        'Tabs',
        { screen: 'Visits', params: { section: 'preorders' } },
        { pop: true },
      );
  }

  return (
    <>
      <Scroll>
        <EmptyState
          illustration={dishId === undefined ? 'receipt' : 'plate'}
          title={refusal.message}
          text={t('checkout.notCharged')}
        />
      </Scroll>
      <BottomBar>
        {mendable && (
          <Button
            label={t('checkout.withoutDish')}
            onPress={() => {
              dispatch(dishesRemoved([dishId]));
              onMended();
            }}
          />
        )}
        <Button
          variant={mendable ? 'secondary' : 'primary'}
          label={t(`checkout.backTo.${target.type}`)}
          onPress={leave}
        />
      </BottomBar>
    </>
  );
}
