import {DEFAULT_BASE_LAYER_ID} from '@/domain/layers';
import {truncateText} from '@/domain/text/truncateText';
import type {LongOperation} from '@/types/progress';
import type {PortableRecord} from '@/types/projectExport';
import {
  NOTICE_REASONS,
  type ImportNotice,
  type IncomingPhoto,
  type IncomingRecord,
  type RecordLabel,
  type SourceSurvey,
  type ValueNotice,
} from '@/types/projectImport';
import type {Favourite, Tombstone} from '@/types/record';
import type {BuildingRows} from './BuildingRowReader';
import {deriveUuid, toText, type GemValue} from './gemValues';
import type {MediaFiles} from './MediaFiles';
import {parseRecord, UNNUMBERED} from './parseRecord';
import {readPhotos} from './readPhotos';
import type {SurveyHeader} from './readSurveyHeader';

const MAX_NOTICE_VALUE_LENGTH = 120;

function abbreviateValue(value: GemValue): GemValue {
  const isLong = typeof value === 'string' && value.length > MAX_NOTICE_VALUE_LENGTH;
  return isLong ? `${truncateText(value, MAX_NOTICE_VALUE_LENGTH)}…` : value;
}

/** Converts the buildings of one file, and collects what spans them: numbers, totals and notices. */
export class SurveyBuilder {
  private readonly header: SurveyHeader;
  private readonly media: MediaFiles;
  private readonly recordIds = new Set<string>();
  private readonly photoIds = new Set<string>();
  private readonly lastNumbersBySurveyor = new Map<string, number>();
  private readonly favouritesByObjectId = new Map<string, Favourite[]>();
  private readonly photoDeletions: Tombstone[] = [];
  private readonly notices: ImportNotice[] = [];
  private photoFileCount = 0;

  constructor(header: SurveyHeader, media: MediaFiles) {
    this.header = header;
    this.media = media;
    this.addNotices(header.notices);
  }

  /** Returns null for a building that has no valid location, no id or a repeated id. */
  async addBuilding(
    building: BuildingRows,
    operation: LongOperation,
  ): Promise<IncomingRecord | null> {
    const objectId = toText(building.GEM_OBJECT.OBJ_UID);
    const parsed = parseRecord(building, this.header);
    if (!parsed || this.recordIds.has(parsed.record.id)) {
      this.addNotices([{reason: 'recordSkipped', column: 'OBJ_UID', value: objectId}]);
      return null;
    }
    const record = this.numberRecord(parsed.record);
    this.recordIds.add(record.id);
    this.addFavourites(objectId, record);

    const photoSource = {
      media: this.media,
      includesPhotos: this.header.manifest?.includesPhotos ?? false,
    };
    const {photos, deletions, notices} = await readPhotos(building, record, photoSource, operation);
    const label = {sequenceNumber: record.sequenceNumber, surveyorLabel: record.surveyorLabel};
    deletions.forEach(deletion => this.photoDeletions.push(deletion));
    this.addNotices([...parsed.notices, ...notices], label);
    return {
      record,
      origin: parsed.origin,
      photos: photos.filter(photo => this.addPhoto(photo, label)),
    };
  }

  addNotices(notices: readonly ValueNotice[], record?: RecordLabel): void {
    for (const {value, importedValue, ...notice} of notices) {
      this.notices.push({
        ...notice,
        value: abbreviateValue(value),
        importedValue: importedValue && abbreviateValue(importedValue),
        record,
      });
    }
  }

  buildSurvey(deletions: Tombstone[], revokedDeletions: Tombstone[]): SourceSurvey {
    const {name, surveyorLabel, gemProjectIds, createdAt, exportedAt, manifest} = this.header;
    const notices = [...this.notices, ...this.listBrokenFavourites()];
    return {
      name,
      surveyorLabel,
      gemProjectIds,
      createdAt,
      exportedAt,
      activeBaseLayerId: manifest ? manifest.project.activeBaseLayerId : DEFAULT_BASE_LAYER_ID,
      layers: manifest?.layers ?? [],
      favourites: [manifest?.favourites ?? [], ...this.favouritesByObjectId.values()].flat(),
      deletions: [...deletions, ...this.photoDeletions],
      revokedDeletions,
      recordCount: this.recordIds.size,
      photoCount: this.photoFileCount,
      notices: NOTICE_REASONS.flatMap(reason => notices.filter(notice => notice.reason === reason)),
    };
  }

  /** A record from GEM's tools continues the numbers of its surveyor, in the order of the file. */
  private numberRecord(record: PortableRecord): PortableRecord {
    const lastNumber = this.lastNumbersBySurveyor.get(record.surveyorLabel) ?? 0;
    const numbered =
      record.sequenceNumber === UNNUMBERED ? {...record, sequenceNumber: lastNumber + 1} : record;
    this.lastNumbersBySurveyor.set(
      record.surveyorLabel,
      Math.max(lastNumber, numbered.sequenceNumber),
    );
    return numbered;
  }

  /** Returns false for a repeated id. */
  private addPhoto({id, file}: IncomingPhoto, record: RecordLabel): boolean {
    if (this.photoIds.has(id)) {
      this.addNotices([{reason: 'unusedRow', column: 'MEDIA_DETAIL', value: id}], record);
      return false;
    }
    this.photoIds.add(id);
    this.photoFileCount += Number(file !== null);
    return true;
  }

  private addFavourites(objectId: string, {id, attributes, updatedAt}: PortableRecord): void {
    const references = this.header.favouriteReferences.get(objectId);
    if (references && Object.keys(attributes).length > 0) {
      const favourites = references.map(({name}) => ({
        id: deriveUuid(`${id}/${name}`),
        name,
        attributes,
        createdAt: updatedAt,
        usedAt: updatedAt,
      }));
      this.favouritesByObjectId.set(objectId, favourites);
    }
  }

  private listBrokenFavourites(): ImportNotice[] {
    return [...this.header.favouriteReferences]
      .filter(([objectId]) => !this.favouritesByObjectId.has(objectId))
      .flatMap(([, references]) => references)
      .map(({name}) => ({reason: 'unusedRow', column: 'SETTINGS', value: name}));
  }
}
