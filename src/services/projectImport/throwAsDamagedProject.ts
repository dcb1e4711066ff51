import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';

/** Reports an error of SQLite, the zip library or a schema as a damaged file. An AppError passes. */
export function throwAsDamagedProject(error: unknown): never {
  throw error instanceof AppError
    ? error
    : new AppError('projectFileDamaged', `invalid project file: ${getTechnicalMessage(error)}`, {
        cause: error,
      });
}
