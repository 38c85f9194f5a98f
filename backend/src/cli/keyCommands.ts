import { generateKeyPairSync } from 'node:crypto';
import { getKeyId } from '@wegbaken/contracts/controller';
import { type Command, InvalidArgumentError } from 'commander';
import {
  createApiKey,
  listApiKeyNames,
  revokeApiKey,
} from '../services/apiKeys';
import { type CommandContext, createDatabaseAction } from './commandContext';

const ED25519_KEY_BYTE_COUNT = 32;

interface ApiKeyOptions {
  name: string;
}

function parseApiKeyName(input: string): string {
  const name = input.trim().normalize('NFC');
  if (!/^\P{Cc}{1,100}$/u.test(name)) {
    throw new InvalidArgumentError(
      'It must have 1 to 100 printable characters.',
    );
  }
  return name;
}

function printNewSigningKey({ printLine }: CommandContext): void {
  const keyPair = generateKeyPairSync('ed25519', {
    publicKeyEncoding: { type: 'spki', format: 'der' },
    privateKeyEncoding: { type: 'pkcs8', format: 'der' },
  });
  // Both DER encodings end with the raw key (RFC 8410).
  const publicKey = keyPair.publicKey.subarray(-ED25519_KEY_BYTE_COUNT);
  const privateKey = keyPair.privateKey.subarray(-ED25519_KEY_BYTE_COUNT);
  printLine(`Key id: ${getKeyId(publicKey)}`);
  printLine(
    `Public key for the controllers (hex): ${publicKey.toString('hex')}`,
  );
  printLine('GRANT_SIGNING_KEY (secret):');
  printLine(privateKey.toString('base64'));
}

export function addKeyCommands(
  program: Command,
  context: CommandContext,
): void {
  program
    .command('create-api-key')
    .description(
      'create a key for the change feed, and print it as the last line',
    )
    .requiredOption('--name <name>', 'a unique name', parseApiKeyName)
    .action(
      createDatabaseAction<ApiKeyOptions>(
        context,
        async (database, { name }) => {
          const apiKey = await createApiKey(database, name);
          return `Created API key "${name}". It is shown only once:\n${apiKey}`;
        },
      ),
    );

  program
    .command('list-api-keys')
    .description('print the names of the API keys')
    .action(
      createDatabaseAction(context, async database =>
        (await listApiKeyNames(database)).join('\n'),
      ),
    );

  program
    .command('revoke-api-key')
    .description('revoke a key for the change feed')
    .requiredOption('--name <name>', "the key's name", parseApiKeyName)
    .action(
      createDatabaseAction<ApiKeyOptions>(
        context,
        async (database, { name }) => {
          await revokeApiKey(database, name);
          return `Revoked API key "${name}"`;
        },
      ),
    );

  program
    .command('create-signing-key')
    .description(
      'print a new public key for the controllers, and GRANT_SIGNING_KEY as the last line',
    )
    .action(() => printNewSigningKey(context));
}
