import type {LayerErrorCode} from '@/domain/errors/layerErrorCode';

export const layerErrors: Record<LayerErrorCode, string> = {
  layerNotFound: 'This layer no longer exists.',
  layerFormatUnknown:
    'This file is not in a map format that Lintel reads. Use GeoJSON, KML, KMZ, a zipped Shapefile, MBTiles or a zipped tile folder.',
  layerFileEmpty: 'This file is empty. Copy it to this device again.',
  layerFileDamaged:
    'This file is not valid {{format}}: it is damaged or incomplete. Copy or export it again.',
  layerHasNonFiniteNumber:
    'This file has the value {{value}}, which GeoJSON does not allow. Export it again with missing values as null.',
  layerNotUtf8:
    'This file is not saved as UTF-8, so its accents would be misread. Export it again with the UTF-8 encoding.',
  layerEncodingUnknown:
    'This file uses the text encoding “{{encoding}}”, which Lintel does not read. Export it again with the UTF-8 encoding.',
  layerIsGeoPackage:
    'This file is a GeoPackage, which Lintel does not read. Export its features as GeoJSON or KML in WGS 84, or its imagery as MBTiles.',
  layerIsImage:
    'This file is a single image. Convert it to MBTiles, for example with “Generate XYZ tiles” in QGIS.',
  layerIsProject: 'This file is a survey project, not a layer. Use Import on the Projects screen.',
  layerIsBareShapefile:
    'This file is one part of a Shapefile. Put its .shp, .dbf, .prj and .cpg files in one zip and import that.',
  layerArchiveUnknown:
    'This zip holds no Shapefile, KML, GeoJSON or folder of z/x/y image tiles. If it holds an MBTiles file, unzip it first.',
  layerArchiveAmbiguous:
    'This zip holds {{actual, number}} layers. Zip each one on its own and import them one by one.',
  layerHasNoFeatures:
    'This file has no features. Check that it holds points, lines or polygons, and export it again.',
  layerHasNoGeometry:
    'No feature in this file has a usable point, line or polygon. Export it again with its geometry.',
  layerHasOnlyLinks:
    'This file has no features, only a link to another document. Export the map data itself as KML, not a network link.',
  layerHasOnlyOverlays:
    'This file has no features, only image overlays. Convert the imagery to MBTiles to use it as a base map.',
  layerCrsMissing:
    'The coordinates {{position}} are outside the range of longitude and latitude, and the file declares no projection (CRS). Export it again in WGS 84 (EPSG:4326).',
  layerCrsUnsupported:
    'This file uses the coordinate system “{{crs}}”, which Lintel cannot convert. Export it again in WGS 84 (EPSG:4326).',
  layerCrsMismatch:
    'This file declares the coordinate system “{{crs}}”, but the coordinates {{position}} do not fit it. Correct its CRS and export it again in WGS 84 (EPSG:4326).',
  layerHasNoTiles:
    'This file has no PNG, JPEG or WebP tiles. Generate it again with tiles in one of those formats.',
  layerHasVectorTiles:
    'This file holds vector (pbf) tiles, and a base map needs raster tiles. Generate it again with PNG or JPEG tiles.',
  layerTileGridUnsupported:
    'These tiles are not on the standard web map grid. Generate them again as square tiles in Web Mercator (EPSG:3857).',
  layerFileTooLarge:
    'This file holds {{actual, bytes}} of data. The limit is {{limit, bytes}}: split it and import each part.',
  layerTooManyFeatures:
    'This file has {{actual, number}} features. The limit is {{limit, number}}: split it and import each part.',
  layerFeatureTooLarge:
    'Feature {{featureNumber, number}} in this file takes {{actual, bytes}}. The limit is {{limit, bytes}} per feature: simplify or split it.',
  layerGeometryTooDeep:
    'This file has geometry collections nested {{actual, number}} deep. The limit is {{limit, number}}: split them into single geometries.',
  layerTooManyTiles:
    'This file has {{actual, number}} tiles. The limit is {{limit, number}}: use a smaller area or fewer zoom levels.',
  layerTooManyEntries:
    'This zip holds {{actual, number}} files and folders. The limit is {{limit, number}}: use a smaller area or fewer zoom levels.',
  layerExceedsStorage:
    'Not enough storage space. This file needs {{actual, bytes}}, and {{limit, bytes}} is available after keeping {{reserve, bytes}} free for surveying. Free some space or use a smaller file.',
};
