import { readDatabaseUrl } from '../config';
import { withDatabase } from '../database/createDatabase';
import { assertDatabaseMigrated } from '../database/migrator';
import type { Database } from '../database/schema';

export interface CommandContext {
  environment: NodeJS.ProcessEnv;
  readPassword(): Promise<string>;
  printLine(line: string): void;
}

/** Returns a commander action that runs `runCommand` on a migrated database and prints its result. */
export function createDatabaseAction<Options>(
  context: CommandContext,
  runCommand: (database: Database, options: Options) => Promise<string>,
): (options: Options) => Promise<void> {
  return options =>
    withDatabase(readDatabaseUrl(context.environment), async database => {
      await assertDatabaseMigrated(database);
      context.printLine(await runCommand(database, options));
    });
}
