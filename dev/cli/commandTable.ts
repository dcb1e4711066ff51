import type {CliEnvironment} from './CliEnvironment';

/** Resolves to the JSON value to print. */
type Command = (args: string[], environment: CliEnvironment) => Promise<unknown>;

export const COMMANDS: Record<string, Command> = {};
