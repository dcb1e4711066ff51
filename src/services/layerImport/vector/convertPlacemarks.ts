import {kml} from '@tmcw/togeojson';
import {DOMParser, type Element} from '@xmldom/xmldom';
import type {Feature, Geometry} from 'geojson';
import {createDamagedFileError} from '../importErrors';
import type {KmlElement} from './splitKml';
import {isJsonObject} from '@/domain/isJsonObject';

const PREFIXED_NAME = /[<\s](?!xml)([A-Za-z_][\w.-]*):[A-Za-z_]/g;
const CDATA_SECTION = /(<!\[CDATA\[[^]*?\]\]>)/;
/** togeojson would add its colours to the properties. */
const STYLE_ELEMENT = /<(?:Style|styleUrl)(?:\s[^<>]*[^/<>])?>[^]*?(?:<\/(?:Style|styleUrl)\s*>|$)/;
/** togeojson would read an empty number as 0. */
const EMPTY_DATA_ELEMENT = /<SimpleData\s[^<>]*(?:\/>|>\s*<\/SimpleData>)/;
/** Each one becomes a text node, and togeojson walks a placemark's nodes about 20 times. */
const INDENTATION = /(?<=>)\r?\n\s*(?=<)/;
/** togeojson ignores these wrappers and rendering hints, but would walk them too. */
const WRAPPER_TAG = /<\/?(?:outerBoundaryIs|innerBoundaryIs|SchemaData)(?:\s[^<>]*)?>/;
const RENDERING_HINT = /<(?:tessellate|extrude|altitudeMode)>\w*<\/\w+>/;
/** Replacing with '$1' removes the matches and keeps the text of CDATA sections. */
const IGNORED_XML = new RegExp(
  [CDATA_SECTION, STYLE_ELEMENT, EMPTY_DATA_ELEMENT, INDENTATION, WRAPPER_TAG, RENDERING_HINT]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** Converts a few placemarks to GeoJSON features. `schemas` give the types of their data fields. */
export function convertPlacemarks(
  placemarks: readonly KmlElement[],
  schemas: readonly KmlElement[],
): unknown[] {
  const xml = schemas.concat(placemarks).map(getUnprefixedXml).join('').replace(IGNORED_XML, '$1');
  try {
    const parser = new DOMParser({
      locator: false,
      xmlns: declarePrefixes(xml),
      onError: throwFatalError,
    });
    const document = parser.parseFromString(`<kml>${xml}</kml>`, 'text/xml');
    Array.from(document.getElementsByTagName('Placemark')).forEach(normalizeCoordinates);
    return kml(document).features.map(simplifyFeature);
  } catch (error) {
    throw createDamagedFileError('KML', error);
  }
}

/** togeojson looks elements up by their qualified name, so it finds nothing under a prefix. */
function getUnprefixedXml({documentText, start, end, prefix}: KmlElement): string {
  const xml = documentText.slice(start, end);
  return prefix ? xml.replaceAll(`<${prefix}`, '<').replaceAll(`</${prefix}`, '</') : xml;
}

/** The declarations of prefixes such as `gx` are on ancestors that are not part of `xml`. */
function declarePrefixes(xml: string): Record<string, string> {
  return Object.fromEntries(
    Array.from(xml.matchAll(PREFIXED_NAME), ([, prefix]) => [prefix, `urn:prefix:${prefix}`]),
  );
}

/** xmldom recovers from lesser errors, such as an HTML entity in a description, but would log them. */
function throwFatalError(level: string, message: string): void {
  if (level === 'fatalError') {
    throw new Error(message);
  }
}

function isCoordinateTuple(tuple: string): boolean {
  const values = tuple.split(',');
  return (
    values.length >= 2 &&
    values.length <= 3 &&
    values.slice(0, 2).every(value => value !== '' && Number.isFinite(Number(value)))
  );
}

/**
 * togeojson splits tuples at spaces beside a comma, and drops a value that is not a number, which
 * shifts latitude into longitude. A placemark with an invalid tuple loses its geometry instead.
 */
function normalizeCoordinates(placemark: Element): void {
  const lists = Array.from(placemark.getElementsByTagName('coordinates'), element => ({
    element,
    text: (element.textContent ?? '')
      .trim()
      .replace(/\s+/g, ' ')
      .replace(/ ?, ?/g, ',')
      .replace(/,$/, ''),
  }));
  const isValid = lists.every(({text}) => text === '' || text.split(' ').every(isCoordinateTuple));
  for (const {element, text} of lists) {
    element.textContent = isValid ? text : '';
  }
}

/** togeojson wraps a description that is in a CDATA section in an object. */
function simplifyFeature({geometry, properties}: Feature<Geometry | null>): unknown {
  const description: unknown = properties?.description;
  return {
    geometry,
    properties: isJsonObject(description)
      ? {...properties, description: description.value}
      : properties,
  };
}
