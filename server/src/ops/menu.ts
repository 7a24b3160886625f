import { Command } from 'commander';

export const menuCommand = new Command('menu');
