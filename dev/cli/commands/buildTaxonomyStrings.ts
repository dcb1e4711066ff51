import {buildFullTaxonomyString, buildShortTaxonomyString} from '@/domain/taxonomy/taxonomyString';
import {readTestVectors} from '../readTestVectors';
import {UsageError} from '../UsageError';

export async function runBuildTaxonomyStrings([vectorsPath]: string[]): Promise<unknown> {
  if (!vectorsPath) {
    throw new UsageError('Usage: build-taxonomy-strings TEST_VECTORS_FILE');
  }
  return readTestVectors(vectorsPath).map(attributes => ({
    short: buildShortTaxonomyString(attributes),
    full: buildFullTaxonomyString(attributes),
  }));
}
