import { createGpx, createWpt } from '@/tests/support/gpx-fixtures';

import { parseGpx } from './parse-gpx';

const EXPECTED_RESULT = {
  ok: true,
  value: { waypoints: [{ name: 'Étang Noir', lat: 46.5, lon: -71.25 }], skippedCount: 0 },
};

/** Each imitates the structure of one kind of export. */
const VENDOR_FILES = {
  'a Garmin handheld': `<?xml version="1.0" encoding="UTF-8" standalone="no" ?><gpx xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxx="http://www.garmin.com/xmlschemas/GpxExtensions/v3" creator="GPSMAP 64s" version="1.1"><metadata><link href="http://www.garmin.com"><text>Garmin International</text></link></metadata><wpt lat="46.500000" lon="-71.250000"><ele>81.4</ele><name>Étang Noir</name><sym>Flag, Blue</sym><type>user</type><extensions><gpxx:WaypointExtension><gpxx:DisplayMode>SymbolAndName</gpxx:DisplayMode></gpxx:WaypointExtension></extensions></wpt></gpx>`,
  Lowrance: `<?xml version="1.0"?>\r\n<gpx version="1.1" creator="Navico">\r\n<metadata><desc>Waypoints, routes, and trails</desc></metadata>\r\n<wpt lon="-71.25000000" lat="46.50000000" >\r\n<name>Étang Noir</name>\r\n<sym>fish,blue</sym>\r\n</wpt>\r\n<trk><name>Trail 1</name><trkseg/></trk>\r\n</gpx>`,
  Humminbird: `\uFEFF<?xml version="1.0" encoding="utf-8"?><gpx xmlns:h="http://www.humminbird.com" version="1.1" creator="HumminbirdPC"><wpt lat="46.5" lon="-71.25"><name>Étang Noir  </name><extensions><h:depth>412</h:depth></extensions></wpt></gpx>`,
  onX: `<gpx xmlns:onx="https://www.onxmaps.com/" version="1.1" creator="onXmaps"><metadata/><wpt lat="46.5" lon="-71.25"><name>Étang Noir</name><desc>name=Étang Noir\nicon=Tree Stand</desc><extensions><onx:icon>Tree Stand</onx:icon></extensions></wpt></gpx>`,
  Gaia: `<?xml version="1.0"?><gpx creator="GaiaGPS" version="1.1"><trk><name>Walk</name><extensions><line xmlns="http://www.topografix.com/GPX/gpx_style/0/2"><color>FF0000</color></line></extensions><trkseg><trkpt lat="1" lon="2"/></trkseg></trk><wpt lat="46.5" lon="-71.25"><name><![CDATA[Étang Noir]]></name><desc/><type/></wpt></gpx>`,
  'a KML converter': `<?xml version="1.0" encoding="UTF-8"?><gpx version="1.0" creator="GPSBabel"><bounds minlat="46.5" minlon="-71.25" maxlat="46.5" maxlon="-71.25"/><wpt lat="46.500000000" lon="-71.250000000"><name>Étang Noir</name><cmt>&lt;b&gt;Dam&lt;/b&gt;&amp;nbsp;</cmt><desc><![CDATA[<img src="a.png"><br>]]></desc></wpt></gpx>`,
};

function createDeclaredGpx(encoding: string, body: string) {
  return createGpx(body).replace('UTF-8', encoding);
}

/** Decodes the Latin-1 bytes of `text` as UTF-8, as Android does. */
function misdecodeLatin1(text: string) {
  return Buffer.from(text, 'latin1').toString();
}

test.each(Object.entries(VENDOR_FILES))('a file in the format of %s is read', (_vendor, text) => {
  expect(parseGpx(text)).toEqual(EXPECTED_RESULT);
});

test('ISO-8859-1 with character references in the name is read', () => {
  const text = createDeclaredGpx('ISO-8859-1', createWpt('&#201;tang Noir', 46.5, -71.25));

  expect(parseGpx(misdecodeLatin1(text))).toEqual(EXPECTED_RESULT);
});

test.each(['ISO-8859-1', 'UTF-16'])(
  'correctly decoded text that declares %s is read',
  (encoding) => {
    const text = createDeclaredGpx(encoding, createWpt('Étang Noir', 46.5, -71.25));

    expect(parseGpx(text)).toEqual(EXPECTED_RESULT);
  },
);

test('ISO-8859-1 with an accented name is refused', () => {
  const text = createDeclaredGpx('ISO-8859-1', createWpt('Étang Noir'));

  expect(parseGpx(misdecodeLatin1(text))).toEqual({ ok: false, errorCode: 'notUtf8' });
});

test('big-endian UTF-16 that was decoded as UTF-8 is refused', () => {
  const text = createDeclaredGpx('UTF-16', createWpt('Étang Noir'));
  const bytes = Buffer.from(text, 'utf16le').swap16();

  expect(parseGpx(bytes.toString())).toEqual({ ok: false, errorCode: 'notUtf8' });
});
