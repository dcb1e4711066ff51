import type {AttributeCode, Attributes, AttributeValue, Axis} from '@/types/taxonomy';
import {FIELDS, type Field} from './fields';
import {getOptions} from './options';
import {TERMS} from './terms';

/** Returns a field's part of the string, or '' to leave the field out. */
type FieldFormatter = (attributes: Attributes, field: Field) => string;

function listSegmentFields(attributeCodes: AttributeCode[], axis?: Axis): Field[] {
  return FIELDS.filter(field => attributeCodes.includes(field.attribute) && field.axis === axis);
}

const X_SEGMENTS = [listSegmentFields(['MAT'], 'x'), listSegmentFields(['LLRS', 'DUC'], 'x')];
const Y_SEGMENTS = [listSegmentFields(['MAT'], 'y'), listSegmentFields(['LLRS', 'DUC'], 'y')];
const PLAIN_ATTRIBUTES: AttributeCode[] = [
  'HEIGHT',
  'YEAR',
  'OCCUPY',
  'POSITION',
  'PLAN_SHAPE',
  'IRREG',
  'EXT_WALL',
  'ROOF',
  'FLOOR',
  'FOUNDN',
];
const PLAIN_SEGMENTS = PLAIN_ATTRIBUTES.map(attributeCode => listSegmentFields([attributeCode]));

const CODES_OMITTED_FROM_SHORT_FORM = new Set([
  ...TERMS.filter(term => term.isUnknown).map(term => term.code),
  'IRPP:IRN',
  'IRVP:IRN',
]);

function formatValue({code, num1, num2}: AttributeValue): string {
  if (num1 === undefined) {
    return code;
  }
  return num2 === undefined ? `${code}:${num1}` : `${code}:${num1},${num2}`;
}

function formatValueOrDefault(attributes: Attributes, field: Field): string {
  const value = attributes[field.key];
  if (value) {
    return formatValue(value);
  }
  const options = getOptions(attributes, field.key);
  return options.find(term => term.isUnknown || term.code === field.defaultCode)?.code ?? '';
}

function formatKnownValue(attributes: Attributes, field: Field): string {
  if (!attributes[field.key] && !field.defaultCode) {
    return '';
  }
  const text = formatValueOrDefault(attributes, field);
  return CODES_OMITTED_FROM_SHORT_FORM.has(text) ? '' : text;
}

function formatSegments(
  attributes: Attributes,
  segments: Field[][],
  formatField: FieldFormatter,
): string[] {
  return segments.map(fields =>
    fields
      .map(field => formatField(attributes, field))
      .filter(Boolean)
      .join('+'),
  );
}

export function isStreetAligned(attributes: Attributes): boolean {
  return attributes.direction?.code === 'PF';
}

/** Builds GEM's full form: 16 segments, with an unknown code for each unset field. */
export function buildFullTaxonomyString(attributes: Attributes): string {
  return [
    isStreetAligned(attributes) ? 'DX+PF' : 'DX+D99',
    ...formatSegments(attributes, X_SEGMENTS, formatValueOrDefault),
    isStreetAligned(attributes) ? 'DY+OF' : 'DY+D99',
    ...formatSegments(attributes, Y_SEGMENTS, formatValueOrDefault),
    ...formatSegments(attributes, PLAIN_SEGMENTS, formatValueOrDefault),
  ].join('/');
}

function formatShortDirectionalSegments(attributes: Attributes): string[] {
  const xSegments = formatSegments(attributes, X_SEGMENTS, formatKnownValue);
  const ySegments = formatSegments(attributes, Y_SEGMENTS, formatKnownValue);
  if (xSegments.join('/') === ySegments.join('/')) {
    return isStreetAligned(attributes) ? ['PF', ...xSegments] : xSegments;
  }
  // GEM's TaxtWEB writes PO in the short form, although the code in the tables is OF.
  return isStreetAligned(attributes)
    ? ['DX+PF', ...xSegments, 'DY+PO', ...ySegments]
    : ['DX', ...xSegments, 'DY', ...ySegments];
}

/** Builds GEM's short form: no unknown codes, and one direction where both are equal. */
export function buildShortTaxonomyString(attributes: Attributes): string {
  return [
    ...formatShortDirectionalSegments(attributes),
    ...formatSegments(attributes, PLAIN_SEGMENTS, formatKnownValue),
  ]
    .filter(Boolean)
    .join('/');
}

/** Builds the form that screens show: the short form with `H:3`, which GEM writes `HEX:3`. */
export function buildTaxonomyString(attributes: Attributes): string {
  return buildShortTaxonomyString(attributes).replace('HEX:', 'H:');
}
