import { formatPhone } from '@samobranka/core/rules/phone';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';
import { i18n } from '../../../src/i18n';

export function callVenue(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() =>
    toast.error(i18n.t('discovery.venue.cannotCall', { phone: formatPhone(phone) })),
  );
}
