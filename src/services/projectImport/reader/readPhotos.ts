import {MIN_EDIT_INTERVAL_MS} from '@/domain/record/markEdited';
import {assertNotCancelled} from '@/services/progress';
import type {LongOperation} from '@/types/progress';
import type {PortableRecord} from '@/types/projectExport';
import type {IncomingPhoto, ValueNotice} from '@/types/projectImport';
import type {Tombstone} from '@/types/record';
import type {BuildingRows} from './BuildingRowReader';
import {parseGemDate, toText, toUuid, type SourceRow} from './gemValues';
import type {MediaFiles} from './MediaFiles';
import {photoRowSchema, type PhotoRow} from './schemas';

/** What GEM's Android app stores for a skipped caption. */
const PLACEHOLDER_CAPTION = 'no comment entered';
const IMAGE_MEDIA_TYPES = ['', 'PHOTO', 'SKETCH'];
const UNMAPPED_COLUMNS = ['MEDIA_NUMB', 'ORIG_FILEN'];

interface PhotoSource {
  media: MediaFiles;
  /** True if Lintel wrote a MEDIA_DETAIL row for each LINTEL_PHOTO row. */
  includesPhotos: boolean;
}

interface RecordPhotos {
  photos: IncomingPhoto[];
  /** The photos that were deleted in GEM's desktop tool. */
  deletions: Tombstone[];
  notices: ValueNotice[];
}

function listMediaNotices(row: SourceRow): ValueNotice[] {
  const notices = UNMAPPED_COLUMNS.filter(column => column in row).map((column): ValueNotice => ({
    reason: 'dropped',
    column,
    value: toText(row[column]),
  }));
  if (row.MEDIA_TYPE === 'SKETCH') {
    notices.push({
      reason: 'adjusted',
      column: 'MEDIA_TYPE',
      value: 'SKETCH',
      importedValue: 'PHOTO',
    });
  }
  return notices;
}

async function readMediaRow(
  row: SourceRow,
  extraRow: PhotoRow | undefined,
  record: PortableRecord,
  media: MediaFiles,
): Promise<{photo: IncomingPhoto; notices: ValueNotice[]}> {
  const mediaId = toText(row.MEDIA_UID ?? row.FILENAME);
  const mediaFile = media.findFile(toText(row.FILENAME), mediaId);
  const isImage = IMAGE_MEDIA_TYPES.includes(toText(row.MEDIA_TYPE));
  // The desktop tool sets ORIG_FILEN when it replaces the file.
  const exportedSize =
    extraRow && !row.ORIG_FILEN ? {width: extraRow.WIDTH, height: extraRow.HEIGHT} : null;
  const file = mediaFile && isImage ? await media.prepareJpeg(mediaFile, exportedSize) : null;

  const notices = listMediaNotices(row);
  if (!file) {
    const reason = isImage && !mediaFile ? 'mediaMissing' : 'mediaUnreadable';
    notices.push({reason, column: 'FILENAME', value: row.FILENAME ?? mediaId});
  }
  const isCaptionSkipped = row.COMMENTS === PLACEHOLDER_CAPTION && !extraRow;
  const caption = isCaptionSkipped ? '' : toText(row.COMMENTS);
  const photo = {
    id: toUuid(mediaId, record.id),
    caption,
    takenAt: extraRow?.TAKEN_AT ?? parseGemDate(row.DATE_MADE) ?? record.createdAt,
    updatedAt: extraRow?.CAPTION === caption ? extraRow.UPDATED_AT : record.updatedAt,
    file,
  };
  return {photo, notices};
}

/** Reconciles a building's MEDIA_DETAIL rows with its LINTEL_PHOTO rows. */
export async function readPhotos(
  building: BuildingRows,
  record: PortableRecord,
  {media, includesPhotos}: PhotoSource,
  operation: LongOperation,
): Promise<RecordPhotos> {
  const result: RecordPhotos = {photos: [], deletions: [], notices: []};
  const extraRowsById = new Map(
    building.LINTEL_PHOTO.map(row => [toText(row.MEDIA_UID), photoRowSchema.parse(row)]),
  );
  for (const row of building.MEDIA_DETAIL) {
    assertNotCancelled(operation);
    const mediaId = toText(row.MEDIA_UID);
    const {photo, notices} = await readMediaRow(row, extraRowsById.get(mediaId), record, media);
    extraRowsById.delete(mediaId);
    result.photos.push(photo);
    result.notices.push(...notices);
  }
  for (const {MEDIA_UID: id, CAPTION, TAKEN_AT, UPDATED_AT} of extraRowsById.values()) {
    if (includesPhotos) {
      result.deletions.push({
        kind: 'photo',
        id,
        deletedAt: record.updatedAt + MIN_EDIT_INTERVAL_MS,
      });
    } else {
      result.photos.push({
        id,
        caption: CAPTION,
        takenAt: TAKEN_AT,
        updatedAt: UPDATED_AT,
        file: null,
      });
    }
  }
  return result;
}
