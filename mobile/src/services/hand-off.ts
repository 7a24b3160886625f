import { formatPhone } from '@samobranka/core/rules/phone';
import { Linking, Share } from 'react-native';
import { toast } from 'sonner-native';
import { i18n } from '../i18n';

/** Opens the dialler. A tablet has none. */
export function dial(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    toast.error(i18n.t('discovery.venue.cannotCall', { phone: formatPhone(phone) })),
  );
}

/** Opens the phone's share sheet. */
export function shareText(message: string): void {
  Share.share({ message }).catch(() => toast.error(i18n.t('discovery.venue.cannotShare')));
}
