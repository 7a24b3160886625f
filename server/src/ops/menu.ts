import { Command } from 'commander';
import { importCommand, runImport, type ImportOptions } from '../importing/import-command';
import { importMenu } from '../modules/menus/import/import-menu';
import { menuLayout, type DishField } from '../modules/menus/import/layout';
import { idArgument, namedVenue } from './arguments';
import { withDatabase } from './with-database';

export const menuCommand = new Command('menu').description('import menus').addCommand(
  importCommand(menuLayout)
    .description("add or update a venue's dishes from a file")
    .argument('<VENUE_ID>', 'from `ops venues find`', idArgument)
    .argument('<FILE>')
    .action((venueId: string, path: string, options: ImportOptions<DishField>) =>
      withDatabase(async ({ db }) => {
        await namedVenue(db, venueId);
        await runImport(path, menuLayout, options, (rows, report) =>
          importMenu(db, rows, report, { ...options, venueId }),
        );
      }),
    ),
);
