import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {i18n} from '@/i18n/i18n';
import {startServices} from '@/services/startServices';
import {createHeadlessPlatform} from '../standIns/createHeadlessPlatform';
import {COMMANDS} from './commandTable';
import {UsageError} from './UsageError';

async function runCommand([name = '', ...args]: string[]): Promise<unknown> {
  const command = Object.hasOwn(COMMANDS, name) && COMMANDS[name];
  if (!command) {
    const names = Object.keys(COMMANDS).join(', ');
    throw new UsageError(`Unknown command "${name}". Use one of: ${names}.`);
  }
  const {platform, simulator} = createHeadlessPlatform();
  return command(args, {context: await startServices(platform), simulator});
}

function printRefusal(error: unknown): void {
  const message =
    error instanceof AppError
      ? getErrorMessage(error, i18n.getFixedT('en'))
      : getTechnicalMessage(error);
  console.log(JSON.stringify({error: message}));
  process.exitCode = 1;
}

runCommand(process.argv.slice(2))
  .then(result => console.log(JSON.stringify(result)))
  .catch(printRefusal);
