import { Command } from 'commander';

export const statementCommand = new Command('statement');
