import { Command } from 'commander';
import { readDatabaseUrl } from '../config';
import { withDatabase } from '../database/createDatabase';
import { migrateDatabase } from '../database/migrator';
import type { CommandContext } from './commandContext';
import { addKeyCommands } from './keyCommands';
import { addUserCommands } from './userCommands';

export function createProgram(context: CommandContext): Command {
  const program = new Command('admin').description(
    'Manages the Wegbaken backend whose database is at DATABASE_URL.',
  );

  program
    .command('migrate')
    .description('apply the pending database migrations')
    .action(async () => {
      const migrationNames = await withDatabase(
        readDatabaseUrl(context.environment),
        migrateDatabase,
      );
      migrationNames.forEach(name => context.printLine(`Applied ${name}`));
      context.printLine('The database is up to date');
    });
  addUserCommands(program, context);
  addKeyCommands(program, context);
  return program;
}
