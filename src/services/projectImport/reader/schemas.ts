import {z} from 'zod';
import {isJsonObject} from '@/domain/isJsonObject';
import {
  MAX_FAVOURITE_NAME_LENGTH,
  MAX_LAYER_NAME_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SURVEYOR_LABEL_LENGTH,
} from '@/constants/limits';
import {FIELDS} from '@/domain/taxonomy/fields';
import type {FeatureProperties} from '@/types/layer';
import type {PortableRecord} from '@/types/projectExport';
import type {PackagedLayer} from '@/types/projectImport';
import {DAMAGE_LEVELS, type Tombstone} from '@/types/record';

/** Leaves room for later edits below the year 10000, which GEM's date format cannot hold. */
const MAX_TIME = Date.UTC(9000, 0);
const MAX_SEQUENCE_NUMBER = 1_000_000_000;

/** Ids become file names, so nothing else is accepted. */
export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const idSchema = z.string().regex(UUID_PATTERN);
export const timeSchema = z.int().min(0).max(MAX_TIME);
const optionalNumberSchema = z.number().min(0).nullable();

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

function buildNameSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1).max(maxLength);
}

/** Checks the structure only. `validateContent` checks codes and ranges. */
const attributesSchema = z.partialRecord(
  z.enum(FIELDS.map(field => field.key)),
  z.object({code: z.string(), num1: z.number().optional(), num2: z.number().optional()}),
);

export const portableRecordSchema: z.ZodType<PortableRecord> = coordinateSchema.extend({
  id: idSchema,
  sequenceNumber: z.int().min(1).max(MAX_SEQUENCE_NUMBER),
  surveyorLabel: buildNameSchema(MAX_SURVEYOR_LABEL_LENGTH),
  locationSource: z.enum(['crosshair', 'footprint', 'moved']),
  deviceAccuracyM: z.number().nullable(),
  attributes: attributesSchema,
  exposure: z.object({
    replacementCost: optionalNumberSchema,
    currency: z.string().nullable(),
    dayOccupants: optionalNumberSchema,
    nightOccupants: optionalNumberSchema,
    transitOccupants: optionalNumberSchema,
    dwellingCount: optionalNumberSchema,
    planAreaM2: optionalNumberSchema,
    isPlanAreaTyped: z.boolean(),
  }),
  damage: z.object({
    damageLevel: z.enum(DAMAGE_LEVELS).nullable(),
    fatalities: optionalNumberSchema,
    injured: optionalNumberSchema,
    missing: optionalNumberSchema,
    notes: z.string(),
  }),
  comment: z.string(),
  footprintProperties: z.custom<FeatureProperties>(isJsonObject).nullable(),
  retainedGemValues: z.record(z.string(), z.union([z.string(), z.number()])).nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

const layerBaseSchema = z.object({
  id: idSchema,
  originId: idSchema.optional(),
  name: buildNameSchema(MAX_LAYER_NAME_LENGTH),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  skippedCount: z.int().min(0),
});

const layerSchema: z.ZodType<PackagedLayer> = z.discriminatedUnion('kind', [
  layerBaseSchema.extend({
    kind: z.literal('vector'),
    role: z.enum(['footprints', 'zones']),
    color: z.string().regex(/^#[0-9a-f]{6}$/i),
    isVisible: z.boolean(),
    featureCount: z.int(),
  }),
  layerBaseSchema.extend({kind: z.literal('raster'), tileCount: z.int()}),
]);

/** The part of an ExportManifest that an import uses. */
export const manifestSchema = z.object({
  exportedAt: timeSchema,
  includesPhotos: z.boolean(),
  project: z.object({
    gemProjectId: idSchema,
    name: buildNameSchema(MAX_PROJECT_NAME_LENGTH),
    surveyorLabel: buildNameSchema(MAX_SURVEYOR_LABEL_LENGTH),
    createdAt: timeSchema,
    activeBaseLayerId: z.string().nullable(),
  }),
  layers: z.array(layerSchema),
  favourites: z.array(
    z.object({
      id: idSchema,
      name: buildNameSchema(MAX_FAVOURITE_NAME_LENGTH),
      attributes: attributesSchema,
      createdAt: timeSchema,
      usedAt: timeSchema,
    }),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

export const photoRowSchema = z.object({
  MEDIA_UID: idSchema,
  CAPTION: z.string().default(''),
  TAKEN_AT: timeSchema,
  UPDATED_AT: timeSchema,
  WIDTH: z.int().min(1),
  HEIGHT: z.int().min(1),
});

export type PhotoRow = z.infer<typeof photoRowSchema>;

export const deletionRowSchema = z
  .object({KIND: z.enum(['record', 'photo']), UID: idSchema, DELETED_AT: timeSchema})
  .transform(({KIND, UID, DELETED_AT}): Tombstone => ({
    kind: KIND,
    id: UID,
    deletedAt: DELETED_AT,
  }));
