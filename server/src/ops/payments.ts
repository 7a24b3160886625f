import { Command } from 'commander';

export const paymentsCommand = new Command('payments');
