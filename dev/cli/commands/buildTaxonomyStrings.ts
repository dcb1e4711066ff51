import {buildFullTaxonomyString, buildShortTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {readTestVectors} from '../readTestVectors';
import {UsageError} from '../UsageError';

export async function runBuildTaxonomyStrings([
  vectorsPath,
  ...otherArgs
]: string[]): Promise<unknown> {
  if (!vectorsPath || otherArgs.length > 0) {
    throw new UsageError('Usage: build-taxonomy-strings TEST_VECTORS_FILE');
  }
  return readTestVectors(vectorsPath).map(attributes => ({
    short: buildShortTaxonomyString(attributes),
    full: buildFullTaxonomyString(attributes),
  }));
}
