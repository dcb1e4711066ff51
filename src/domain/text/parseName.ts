import {AppError} from '../errors/AppError';

/** Returns the trimmed name. Throws `invalidName` if it is empty or longer than `maxLength`. */
export function parseName(text: string, maxLength: number): string {
  const name = text.trim();
  if (name.length === 0 || name.length > maxLength) {
    throw new AppError('invalidName', `name length ${name.length} is outside 1 to ${maxLength}`, {
      parameters: {maxLength},
    });
  }
  return name;
}
