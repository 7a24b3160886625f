import { Command } from 'commander';

export const venuesCommand = new Command('venues');
