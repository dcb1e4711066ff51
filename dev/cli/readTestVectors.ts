import {z} from 'zod';
import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {validateContent} from '@/domain/record/validation';
import {FIELDS} from '@/domain/taxonomy/fields';
import type {Attributes, FieldKey} from '@/types/taxonomy';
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

/** The file has a direction for each axis, of which the app stores only that of X. */
function getFileKey(key: FieldKey): string {
  return key === 'direction' ? 'direction_x' : key;
}

const fileKeySchema = z.enum([...FIELDS.map(({key}) => getFileKey(key)), 'direction_y']);

const attributesSchema = z
  .partialRecord(fileKeySchema, valueSchema)
  .transform((fields, refinement) => {
    const entries = FIELDS.map(({key}) => [key, fields[getFileKey(key)]]);
    const attributes: Attributes = Object.fromEntries(entries.filter(([, value]) => value));
    for (const [key, error] of validateContent({...EMPTY_CONTENT, attributes})) {
      refinement.addIssue({
        code: 'custom',
        path: [key],
        message: `Invalid value: ${JSON.stringify(error)}`,
      });
    }
    return attributes;
  });

const testVectorsSchema = z.array(z.object({fields: attributesSchema}));

/** Reads a JSON list of `{fields}` cases. A field's value is a code or `{code, num1, num2}`. */
export function readTestVectors(hostPath: string): Attributes[] {
  const text = new TextDecoder().decode(readHostFile(hostPath));
  try {
    return testVectorsSchema.parse(JSON.parse(text)).map(({fields}) => fields);
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new UsageError(`${hostPath} is not a list of valid test vectors: ${reason}`);
  }
}
