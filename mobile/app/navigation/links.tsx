import { useNavigation } from '@react-navigation/native';
import { readLink, type AppLink } from '@samobranka/core/contract/links';
import { createContext, use, useEffect, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { useDevice } from '../../src/hooks/services';

type PendingLink = AppLink & { forget: () => void };

const PendingLinkContext = createContext<PendingLink | null>(null);

/** Holds the last link that opened the app. It outlives sessions, so a link survives signing in. */
export function PendingLinkProvider({ children }: PropsWithChildren): ReactElement {
  const { links } = useDevice();
  const [pending, setPending] = useState<PendingLink | null>(null);

  useEffect(() => {
    function hold(url: string | null): void {
      const link = url ? readLink(url) : null;
      // An e-mailed sign-in link must not displace the bill that its owner is signing in to pay.
      if (link && ['bill', 'venue', 'paymentReturn'].includes(link.kind)) {
        setPending({ ...link, forget: () => setPending(null) });
      }
    }
    void links.initial().then(hold);
    return links.watch(hold);
  }, [links]);

  return <PendingLinkContext value={pending}>{children}</PendingLinkContext>;
}

export function OpenPendingLink(): null {
  const navigation = useNavigation();
  const link = use(PendingLinkContext);

  useEffect(() => {
    if (!link) return;
    const { kind, value, forget } = link;
    forget();
    if (kind === 'bill') navigation.navigate('PayBill', { token: value });
    if (kind === 'venue') navigation.navigate('Venue', { venueId: value });
    // An open checkout is already watching its payment, and shows the result itself.
    const atCheckout = navigation.getState()?.routes.at(-1)?.name === 'Checkout';
    if (kind === 'paymentReturn' && !atCheckout) {
      navigation.navigate('Receipt', { paymentId: value, paying: true });
    }
  }, [link, navigation]);

  return null;
}
