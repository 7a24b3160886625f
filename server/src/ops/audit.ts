import { Command } from 'commander';
import { audit, type Finding } from '../modules/checkout/audit';
import { withDatabase } from './with-database';

function describe({ rule, breaches, exampleIds }: Finding): string {
  if (breaches === 0) return `ok      ${rule}`;
  return [`BROKEN  ${rule} (${breaches})`, ...exampleIds].join('\n          ');
}

export const auditCommand = new Command('audit')
  .description('check the money invariants; exit 1 if one is broken')
  .action(() =>
    withDatabase(async ({ db }) => {
      const findings = await audit(db);
      console.log(findings.map(describe).join('\n'));
      if (findings.some(({ breaches }) => breaches > 0)) process.exitCode = 1;
    }),
  );
