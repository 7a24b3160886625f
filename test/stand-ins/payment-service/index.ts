import type { Clock } from '@samobranka/server/context';

export interface PaymentStandIn {
  url: string;
  settings: Record<'PAYMENT_SERVICE_URL' | 'PAYMENT_SHOP_ID' | 'PAYMENT_SECRET', string>;
  stop(): Promise<void>;
}

export async function startPaymentStandIn(_options: { clock: Clock }): Promise<PaymentStandIn> {
  const url = 'http://127.0.0.1:9';
  return {
    url,
    settings: { PAYMENT_SERVICE_URL: url, PAYMENT_SHOP_ID: 'shop', PAYMENT_SECRET: 'secret' },
    async stop() {},
  };
}
