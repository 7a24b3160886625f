import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { period } from '@samobranka/core/contract/reports';
import { Command } from 'commander';
import { writeStatement } from '../modules/reports/write-statement';
import { idArgument, namedVenue } from './arguments';
import { withDatabase } from './with-database';

export const statementCommand = new Command('statement')
  .description("write a venue's payments, refunds and payout for a period, as CSV for Excel")
  .argument('<venue-id>', 'the venue', idArgument)
  .argument('<from>', 'the first day, YYYY-MM-DD')
  .argument('<to>', 'the last day')
  .option('--out <file>', 'where to write it (default: named after the venue and the period)')
  .action(async (venueId: string, from: string, to: string, options: { out?: string }) => {
    if (!period.safeParse({ from, to }).success) {
      throw new Error('Give two days as YYYY-MM-DD, the earlier one first.');
    }
    const file = options.out ?? `${venueId}-${from}-${to}.csv`;
    await withDatabase(async (context) => {
      await namedVenue(context.db, venueId);
      await pipeline(
        await writeStatement(context, venueId, { from, to }, 'ru'),
        createWriteStream(file),
      );
    });
    console.log(`Wrote ${file}`);
  });
