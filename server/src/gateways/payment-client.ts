import type { Settings } from '../settings';
import type { PaymentService } from './payment-service';

export function createPaymentClient(_settings: Settings): PaymentService {
  return {};
}
