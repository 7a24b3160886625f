import { Command } from 'commander';
import { driverError } from '../db/driver-error';
import { migrate } from '../db/migrate';
import { readDatabaseUrl } from '../settings';
import { applicationsCommand } from './applications';
import { auditCommand } from './audit';
import { menuCommand } from './menu';
import { paymentsCommand } from './payments';
import { reviewsCommand } from './reviews';
import { staffCommand } from './staff';
import { statementCommand } from './statement';
import { venuesCommand } from './venues';

const UNDEFINED_TABLE = '42P01';

function explain(error: unknown): string {
  const { code, message = String(error) } = driverError(error);
  if (code === UNDEFINED_TABLE) return 'The database is not set up. Run: npm run ops -- migrate';
  if (code === 'ECONNREFUSED') return 'Nothing answers at DATABASE_URL. Is PostgreSQL running?';
  return message;
}

const migrateCommand = new Command('migrate').description('apply migrations').action(async () => {
  await migrate(readDatabaseUrl(process.env));
  console.log('The database is up to date.');
});

try {
  await new Command('ops')
    .description("The operator's commands. They need only DATABASE_URL.")
    .addCommand(migrateCommand)
    .addCommand(venuesCommand)
    .addCommand(menuCommand)
    .addCommand(staffCommand)
    .addCommand(applicationsCommand)
    .addCommand(reviewsCommand)
    .addCommand(paymentsCommand)
    .addCommand(statementCommand)
    .addCommand(auditCommand)
    .parseAsync();
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
