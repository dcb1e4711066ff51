import type {FeatureProperties} from '@/types/layer';

const NAME_KEYS = ['name', 'nombre'];
const ID_KEYS = ['id', 'fid', 'objectid', 'osm_id', '@id', 'parcel', 'parcela'];

export interface PropertyRow {
  key: string;
  text: string;
}

interface PropertyDescription {
  name?: string;
  id?: string;
  /** Excludes the title of the feature: its name or, without one, its id. */
  rows: PropertyRow[];
}

/** Lists the properties that have a value. Numbers stay as in the file, since many are codes. */
export function describeProperties(properties: FeatureProperties): PropertyDescription {
  const rows = Object.entries(properties)
    .filter(([, value]) => value !== null)
    .map(([key, value]) => ({
      key,
      text: typeof value === 'string' ? value.trim() : JSON.stringify(value),
    }))
    .filter(row => row.text !== '');
  const findRow = (keys: readonly string[]): PropertyRow | undefined =>
    keys.flatMap(key => rows.filter(row => row.key.toLowerCase() === key))[0];
  const nameRow = findRow(NAME_KEYS);
  const idRow = findRow(ID_KEYS);
  return {
    name: nameRow?.text,
    id: idRow?.text,
    rows: rows.filter(row => row !== (nameRow ?? idRow)),
  };
}
