import type {LayerErrorCode} from '@/domain/errors/layerErrorCode';

export const layerErrors: Record<LayerErrorCode, string> = {
  layerNotFound: 'Esta capa ya no existe.',
  layerFormatUnknown:
    'Este archivo no está en un formato de mapa que Lintel pueda leer. Use GeoJSON, KML, KMZ, un Shapefile en zip, MBTiles o una carpeta de teselas en zip.',
  layerFileEmpty: 'Este archivo está vacío. Vuelva a copiarlo a este dispositivo.',
  layerFileDamaged:
    'Este archivo no es un {{format}} válido: está dañado o incompleto. Vuelva a copiarlo o exportarlo.',
  layerHasNonFiniteNumber:
    'Este archivo tiene el valor {{value}}, que GeoJSON no admite. Vuelva a exportarlo con los valores faltantes como null.',
  layerNotUtf8:
    'Este archivo no está guardado en UTF-8, por lo que sus acentos se leerían mal. Vuelva a exportarlo con la codificación UTF-8.',
  layerEncodingUnknown:
    'Este archivo usa la codificación de texto «{{encoding}}», que Lintel no puede leer. Vuelva a exportarlo con la codificación UTF-8.',
  layerIsGeoPackage:
    'Este archivo es un GeoPackage, que Lintel no puede leer. Exporte sus elementos como GeoJSON o KML en WGS 84, o sus imágenes como MBTiles.',
  layerIsImage:
    'Este archivo es una sola imagen. Conviértala a MBTiles, por ejemplo con «Generar teselas XYZ» en QGIS.',
  layerIsProject:
    'Este archivo es un proyecto, no una capa. Use Importar en la pantalla de proyectos.',
  layerIsBareShapefile:
    'Este archivo es solo una parte de un Shapefile. Ponga sus archivos .shp, .dbf, .prj y .cpg en un zip e impórtelo.',
  layerArchiveUnknown:
    'Este zip no contiene un Shapefile, KML, GeoJSON ni una carpeta de teselas de imagen z/x/y. Si contiene un archivo MBTiles, descomprímalo primero.',
  layerArchiveAmbiguous:
    'Este zip contiene {{actual, number}} capas. Comprima cada una por separado e impórtelas una por una.',
  layerHasNoFeatures:
    'Este archivo no tiene elementos. Compruebe que contenga puntos, líneas o polígonos y vuelva a exportarlo.',
  layerHasNoGeometry:
    'Ningún elemento de este archivo tiene un punto, una línea o un polígono utilizable. Vuelva a exportarlo con su geometría.',
  layerHasOnlyLinks:
    'Este archivo no tiene elementos, solo un enlace a otro documento. Exporte los datos del mapa como KML, no como enlace de red.',
  layerHasOnlyOverlays:
    'Este archivo no tiene elementos, solo imágenes superpuestas. Conviértalas a MBTiles para usarlas como mapa base.',
  layerCrsMissing:
    'Las coordenadas {{position}} están fuera del rango de longitud y latitud, y el archivo no declara su proyección (SRC). Vuelva a exportarlo en WGS 84 (EPSG:4326).',
  layerCrsUnsupported:
    'Este archivo usa el sistema de coordenadas «{{crs}}», que Lintel no puede convertir. Vuelva a exportarlo en WGS 84 (EPSG:4326).',
  layerCrsMismatch:
    'Este archivo declara el sistema de coordenadas «{{crs}}», pero las coordenadas {{position}} no le corresponden. Corrija su SRC y vuelva a exportarlo en WGS 84 (EPSG:4326).',
  layerHasNoTiles:
    'Este archivo no tiene teselas PNG, JPEG ni WebP. Vuelva a generarlo con teselas en uno de esos formatos.',
  layerHasVectorTiles:
    'Este archivo contiene teselas vectoriales (pbf), y un mapa base necesita teselas ráster. Vuelva a generarlo con teselas PNG o JPEG.',
  layerTileGridUnsupported:
    'Estas teselas no siguen la cuadrícula estándar de los mapas web. Vuelva a generarlas como teselas cuadradas en Web Mercator (EPSG:3857).',
  layerFileTooLarge:
    'Este archivo contiene {{actual, bytes}} de datos. El límite es {{limit, bytes}}: divídalo e importe cada parte.',
  layerTooManyFeatures:
    'Este archivo tiene {{actual, number}} elementos. El límite es {{limit, number}}: divídalo e importe cada parte.',
  layerFeatureTooLarge:
    'El elemento {{featureNumber, number}} de este archivo ocupa {{actual, bytes}}. El límite es {{limit, bytes}} por elemento: simplifíquelo o divídalo.',
  layerGeometryTooDeep:
    'Este archivo tiene colecciones de geometrías anidadas en {{actual, number}} niveles. El límite es {{limit, number}}: sepárelas en geometrías simples.',
  layerTooManyTiles:
    'Este archivo tiene {{actual, number}} teselas. El límite es {{limit, number}}: use un área menor o menos niveles de zoom.',
  layerTooManyEntries:
    'Este zip contiene {{actual, number}} archivos y carpetas. El límite es {{limit, number}}: use un área menor o menos niveles de zoom.',
  layerExceedsStorage:
    'No hay suficiente espacio de almacenamiento. Este archivo necesita {{actual, bytes}} y quedan {{limit, bytes}} después de reservar {{reserve, bytes}} para la inspección. Libere espacio o use un archivo más pequeño.',
};
