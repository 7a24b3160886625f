import { Command } from 'commander';

export const staffCommand = new Command('staff');
