import type {Feature} from 'geojson';
import type {FileSystem} from '@/platform/fileSystem';

export interface GeoJsonFile {
  /** `features` must not be empty. */
  appendFeatures(features: readonly Feature[]): Promise<void>;
  finishFile(): Promise<void>;
}

/** Writes a FeatureCollection in batches, so that it is never whole in memory. */
export async function createGeoJsonFile(
  fileSystem: FileSystem,
  path: string,
): Promise<GeoJsonFile> {
  await fileSystem.writeText(path, '{"type":"FeatureCollection","features":[');
  let separator = '\n';
  return {
    async appendFeatures(features) {
      await fileSystem.appendText(
        path,
        separator + features.map(feature => JSON.stringify(feature)).join(',\n'),
      );
      separator = ',\n';
    },
    finishFile: () => fileSystem.appendText(path, '\n]}\n'),
  };
}
