import { Command } from 'commander';

export const applicationsCommand = new Command('applications');
