import { Command } from 'commander';

export const reviewsCommand = new Command('reviews');
