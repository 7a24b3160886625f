import { authRoutes, meRoutes } from '@samobranka/core/contract/accounts';
import { readLink } from '@samobranka/core/contract/links';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { showSuccess } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useDevice, useSession, useSessionKeeper } from '../../../src/hooks/services';

// Signing in or out remounts the component with the same initial URL, which must not act twice.
// A new Android activity remounts it with a new initial URL, which must act.
const handledUrls = new Set<string>();

/** Acts on the two links that come by e-mail. */
export function SignInLinks(): null {
  const { t } = useTranslation();
  const { links } = useDevice();
  const keeper = useSessionKeeper();
  const signedIn = useSession().token !== null;
  const signIn = useWrite(authRoutes.verifyLink, {
    onSuccess: ({ token }) => keeper.signIn(token),
  });
  const attach = useWrite(meRoutes.verifyLink, {
    onSuccess: () => showSuccess(t('account.email.saved')),
  });

  const handleUrl = useEffectEvent((url: string) => {
    handledUrls.add(url);
    const link = readLink(url);
    if (link?.kind === 'signIn') {
      // Otherwise a stranger's link could slip somebody into the stranger's account.
      if (signedIn) toast.info(t('account.link.signOutFirst'));
      else signIn.mutate({ body: { token: link.value } });
    }
    if (link?.kind === 'confirmEmail') {
      if (signedIn) attach.mutate({ body: { token: link.value } });
      else toast.info(t('account.link.signInFirst'));
    }
  });

  useEffect(() => {
    void links.initial().then((url) => {
      if (url && !handledUrls.has(url)) handleUrl(url);
    });
    return links.watch((url) => handleUrl(url));
  }, [links]);

  const checking = signIn.isPending || attach.isPending;
  useEffect(() => {
    if (!checking) return;
    const shown = toast.loading(t('account.link.checking'));
    return () => void toast.dismiss(shown);
  }, [checking, t]);

  return null;
}
