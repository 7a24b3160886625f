import { inboxRoutes, type InboxEntry } from '@samobranka/core/contract/inbox';
import { eventTopics } from '@samobranka/core/rules/events';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { useRead } from '../../../src/hooks/requests';
import { useDevice, useSession, useSessionKeeper } from '../../../src/hooks/services';
import { useMe } from '../../../src/hooks/useMe';
import { trackArrivals } from '../../../src/services/arrivals';
import { haptics } from '../../../src/services/haptics';
import { useOpenEntry } from './useOpenEntry';

const isWork = (entry: InboxEntry): boolean => eventTopics[entry.type] === 'work';

function showToast({ id, title }: InboxEntry, description: string, onPress: () => void): void {
  toast.info(title, {
    id,
    description,
    onPress() {
      toast.dismiss(id);
      onPress();
    },
  });
}

function usePushes(): void {
  const { t } = useTranslation();
  const { notifier, pushChannel } = useDevice();

  const show = useEffectEvent(async (entry: InboxEntry) => {
    // Work already has its toast.
    if (isWork(entry) && AppState.currentState === 'active') return;
    const access = await notifier.access();
    if (access === 'granted') await notifier.show(entry);
    // The first real event is the best moment to ask.
    if (access === 'askable')
      showToast(entry, t('inbox.push.tapToAllow'), () => void notifier.ask());
  });

  useEffect(() => {
    pushChannel?.register().catch(() => undefined);
    return pushChannel?.onMessage((entry) => void show(entry));
  }, [pushChannel]);
}

function useShownNotifications(): void {
  const { notifier } = useDevice();
  const { current: currentSession } = useSessionKeeper();
  const session = useSession();
  const open = useEffectEvent(useOpenEntry());

  useEffect(() => {
    const stopListening = notifier.onTap((entry) => open(entry));
    return () => {
      stopListening();
      const signedOut = currentSession() !== session;
      if (signedOut) void notifier.clear();
    };
  }, [currentSession, notifier, session]);
}

/** Follows the inbox itself, so that staff hear of work with no push channel and no permission. */
function useWorkAlerts(): void {
  const open = useOpenEntry();
  const [arrivalsIn] = useState(trackArrivals);
  const isStaff = useMe().data?.role === 'staff';
  const newest = useRead(inboxRoutes.list, {}, { enabled: isStaff }).data?.items;

  const alert = useEffectEvent((entry: InboxEntry) => {
    haptics.success();
    showToast(entry, entry.body, () => open(entry));
  });

  useEffect(() => {
    if (!newest) return;
    for (const entry of arrivalsIn(newest).filter(isWork)) alert(entry);
  }, [arrivalsIn, newest]);
}

/** Tells the signed-in user of new events, wherever in the app they are. */
export function Notifications(): null {
  usePushes();
  useShownNotifications();
  useWorkAlerts();
  return null;
}
