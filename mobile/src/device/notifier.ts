import { inboxEntry } from '@samobranka/core/contract/inbox';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../i18n';
import type { Notifier, NotifierAccess } from './ports/push';

const CHANNEL = 'inbox';

const ignore = (): void => undefined;

// Without a handler, nothing is shown while the app is open.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

/** Android neither asks for permission nor shows a banner until the app has a channel. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('inbox.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function accessOf(
  permission: Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotifierAccess> {
  try {
    const { granted, canAskAgain } = await permission;
    if (granted) return 'granted';
    return canAskAgain ? 'askable' : 'blocked';
  } catch {
    return 'blocked';
  }
}

export const notifier: Notifier = {
  access: () => accessOf(Notifications.getPermissionsAsync()),
  ask: () => accessOf(ensureChannel().then(() => Notifications.requestPermissionsAsync())),

  async show(entry) {
    const request = {
      identifier: entry.id,
      // As text, so that nulls and absent fields come back from the system as they went in.
      content: { title: entry.title, body: entry.body, data: { entry: JSON.stringify(entry) } },
      trigger: { channelId: CHANNEL },
    };
    await ensureChannel()
      .then(() => Notifications.scheduleNotificationAsync(request))
      .catch(ignore);
  },

  onTap(listener) {
    function tell(response: Notifications.NotificationResponse | null): void {
      const json = response?.notification.request.content.data?.entry;
      if (typeof json !== 'string') return;
      Notifications.clearLastNotificationResponse();
      // An earlier release may have shown it.
      const { data: entry } = inboxEntry.safeParse(JSON.parse(json));
      if (entry) listener(entry);
    }
    tell(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(tell);
    return () => subscription.remove();
  },

  clear: () => Notifications.dismissAllNotificationsAsync().catch(ignore),
};
