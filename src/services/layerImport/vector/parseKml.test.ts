import {importAndRead} from '../../../../tests/support/layers/createLayerFixture';
import {
  buildFeature,
  buildKml,
  buildPlacemark,
  buildZip,
} from '../../../../tests/support/layers/vectorFiles';

const POINT = {type: 'Point', coordinates: [-69.89, 18.47]};
const PLACEMARK = buildPlacemark('Peña');
const KML = buildKml(PLACEMARK);
const LINK = '<NetworkLink><Link><href>layers/a.kml</href></Link></NetworkLink>';
const OVERLAY = `<GroundOverlay><LatLonBox>
  <north>2</north><south>1</south><east>2</east><west>1</west></LatLonBox></GroundOverlay>`;

const addToPlacemark = xml => PLACEMARK.replace('<Point>', `${xml}<Point>`);

it.each([
  ['a plain file', KML],
  ['a byte order mark and CRLF line ends', `\ufeff${KML.replaceAll('\n', '\r\n')}`],
  ['declared Latin-1', Buffer.from(buildKml(PLACEMARK, 'ISO-8859-1'), 'latin1')],
  ['UTF-16', Buffer.from(`\ufeff${buildKml(PLACEMARK, 'UTF-16')}`, 'utf16le')],
  ['UTF-8 that is declared as UTF-16', buildKml(PLACEMARK, 'utf-16')],
  ['a namespace prefix', KML.replace(/<(\/?)(\w)/g, '<$1ns0:$2').replace('xmlns=', 'xmlns:ns0=')],
  [
    'nested folders',
    buildKml(`<Folder/><Folder><name>A</name><Folder>${PLACEMARK}</Folder></Folder>`),
  ],
  ['a placemark in a comment', buildKml(`<!-- ${buildPlacemark('Old')} -->${PLACEMARK}`)],
  ['an image overlay and a link', buildKml(OVERLAY + LINK + PLACEMARK)],
  [
    'styles and Google extensions',
    buildKml(
      addToPlacemark(
        '<styleUrl>#a</styleUrl><Style id="a"/><Style><PolyStyle><fill>0</fill></PolyStyle></Style><gx:balloonVisibility>1</gx:balloonVisibility>',
      ),
    ),
  ],
  ['a KMZ', buildZip({'doc.kml': KML, '__MACOSX/._doc.kml': 'metadata'})],
  [
    'a KMZ whose root links to its layers',
    buildZip({'doc.kml': buildKml(LINK), 'layers/a.kml': KML}),
  ],
])('reads the one placemark of a file with %s', async (_, content) => {
  expect((await importAndRead(content)).features).toEqual([buildFeature(POINT, {name: 'Peña'})]);
});

it('reads a polygon with a hole and spaces beside its commas', async () => {
  const buildRing = coordinates =>
    `<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
  const {features} = await importAndRead(
    buildKml(`<Placemark><Polygon>
      <outerBoundaryIs>${buildRing('0, 0, 5\n\t4 ,0 ,5 4,  4,5')}</outerBoundaryIs>
      <innerBoundaryIs>${buildRing('2,1 3,1 3,2 2,1')}</innerBoundaryIs>
    </Polygon></Placemark>`),
  );
  expect(features[0].geometry.coordinates.map(ring => ring.join(' '))).toEqual([
    '0,0 4,0 4,4 0,0',
    '2,1 3,1 3,2 2,1',
  ]);
});

it('keeps markup in a description as text', async () => {
  const description = '<b>Tags:</b> </Placemark> <Style> <o:p>';
  const {features} = await importAndRead(
    buildKml(addToPlacemark(`<description><![CDATA[${description}]]></description>`)),
  );
  expect(features[0].properties.description).toBe(description);
});

it('applies the schema to the data fields of every batch, and omits empty values', async () => {
  const schema =
    '<Schema id="s"><SimpleField name="height" type="float"/><SimpleField name="levels" type="int"/></Schema>';
  const placemark = addToPlacemark(`<ExtendedData><SchemaData schemaUrl="#s">
    <SimpleData name="height">7.5</SimpleData><SimpleData name="levels"></SimpleData></SchemaData></ExtendedData>`);
  const {features} = await importAndRead(buildKml(schema + placemark.repeat(600)));
  expect(features).toEqual(Array(600).fill(buildFeature(POINT, {name: 'Peña', height: 7.5})));
});

it.each(['W69.89,18.47,0', '-69,89,18,47', ',18.47,0', ''])(
  'skips and counts a placemark at "%s"',
  async coordinates => {
    const {layer} = await importAndRead(
      buildKml(PLACEMARK + buildPlacemark('Invalid', coordinates)),
    );
    expect(layer).toMatchObject({featureCount: 1, skippedCount: 1});
  },
);

it.each([
  [
    'a file that ends after a placemark',
    KML.slice(0, KML.indexOf('</Document>')),
    'layerFileDamaged',
  ],
  ['unbalanced tags in a placemark', KML.replace('</Point>', ''), 'layerFileDamaged'],
  ['undeclared Latin-1', Buffer.from(KML, 'latin1'), 'layerNotUtf8'],
  ['an unknown encoding', buildKml(PLACEMARK, 'EBCDIC'), 'layerEncodingUnknown'],
  ['an empty document', buildKml(''), 'layerHasNoFeatures'],
  ['a file with only a link', buildKml(LINK), 'layerHasOnlyLinks'],
  ['a file with only an image overlay', buildKml(OVERLAY), 'layerHasOnlyOverlays'],
])('refuses %s', async (_, content, code) => {
  await expect(importAndRead(content)).rejects.toMatchObject({code});
});

it('keeps data values as text if two schemas may disagree', async () => {
  const schemas = ['string', 'int'].map(
    type => `<Schema id="${type}"><SimpleField name="code" type="${type}"/></Schema>`,
  );
  const placemark = addToPlacemark(`<ExtendedData><SchemaData schemaUrl="#string">
    <SimpleData name="code">A-7</SimpleData></SchemaData></ExtendedData>`);
  const {features} = await importAndRead(buildKml(schemas.join('') + placemark));
  expect(features[0].properties.code).toBe('A-7');
});
