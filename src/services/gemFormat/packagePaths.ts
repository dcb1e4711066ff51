import {lightFormat} from 'date-fns/lightFormat';
import {normalizeText} from '@/domain/text/normalizeText';
import type {Layer} from '@/types/layer';
import type {ProjectNames} from '@/types/project';

/** Keeps photo paths well below the 260 characters that Windows allows. */
const MAX_SLUG_LENGTH = 24;

export const PACKAGE_LAYER_DIRECTORY = 'layers';

/** Returns lowercase ASCII letters, digits and hyphens. The result may be empty. */
function toSlug(text: string): string {
  return normalizeText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, MAX_SLUG_LENGTH)
    .replace(/^-|-$/g, '');
}

/** The name is plain ASCII, because the desktop merge puts paths into SQL unescaped. */
export function buildPackageName({name, surveyorLabel}: ProjectNames, exportedAt: number): string {
  return ['lintel', toSlug(name), toSlug(surveyorLabel), lightFormat(exportedAt, 'yyyy-MM-dd_HHmm')]
    .filter(Boolean)
    .join('_');
}

export function getMediaDirectoryName(packageName: string): string {
  return `${packageName}_gemmedia`;
}

/** A vector layer is packaged as GeoJSON, and a raster as a zip of its XYZ tile directory. */
export function getPackagedLayerPath({id, kind}: Pick<Layer, 'id' | 'kind'>): string {
  return `${PACKAGE_LAYER_DIRECTORY}/${id}.${kind === 'vector' ? 'geojson' : 'zip'}`;
}
