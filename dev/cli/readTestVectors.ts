import {z} from 'zod';
import {FIELDS} from '@/domain/taxonomy/fields';
import type {Attributes} from '@/types/taxonomy';
import {readHostFile} from './hostFiles';
import {UsageError} from './UsageError';

const optionalNumber = z
  .number()
  .nullish()
  .transform(value => value ?? undefined);

const valueSchema = z.union([
  z.string().transform(code => ({code})),
  z.object({code: z.string(), num1: optionalNumber, num2: optionalNumber}),
]);

const testVectorsSchema = z.array(z.object({fields: z.record(z.string(), valueSchema)}));

/**
 * Reads a JSON list of `{fields}` cases. A field's value is a code or `{code, num1, num2}`.
 * The file has a direction for each axis, of which the app stores only that of X.
 */
export function readTestVectors(hostPath: string): Attributes[] {
  const text = new TextDecoder().decode(readHostFile(hostPath));
  try {
    return testVectorsSchema.parse(JSON.parse(text)).map(({fields}) => {
      const entries = FIELDS.map(({key}) => [
        key,
        fields[key === 'direction' ? 'direction_x' : key],
      ]);
      return Object.fromEntries(entries.filter(([, value]) => value));
    });
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new UsageError(`${hostPath} is not a list of test vectors: ${reason}`);
  }
}
