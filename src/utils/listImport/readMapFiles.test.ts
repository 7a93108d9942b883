import { readList } from './readList';
import { readNames, readPlaces } from '../../../__tests__/support/listReading';

const coordinates = { latitude: 42.36, longitude: -71.06 };

describe('Saved Places.json', () => {
  function createGeoJson(position, properties, featureCount = 1) {
    const feature = { geometry: { type: 'Point', coordinates: position }, properties };
    return JSON.stringify({
      type: 'FeatureCollection',
      features: Array(featureCount).fill(feature),
    });
  }

  it('reads the format since 2023', () => {
    const location = { name: 'Taco Norte', address: '5 Elm St' };

    expect(readPlaces(createGeoJson([-71.06, 42.36], { location }))).toEqual([
      { ...location, coordinates },
    ]);
  });

  it('reads the format until 2023', () => {
    const text = createGeoJson([0, 0], {
      Title: 'Taco Norte, Boston',
      Location: {
        'Business Name': 'Taco Norte',
        Address: '5 Elm St',
        'Geo Coordinates': { Latitude: '42.36', Longitude: '-71.06' },
      },
    });

    expect(readPlaces(text)).toEqual([{ name: 'Taco Norte', address: '5 Elm St', coordinates }]);
  });

  it('leaves out a nameless feature at 0, 0', () => {
    expect(readList(createGeoJson([0, 0], null)).places).toMatchObject([
      { nonPlaceKind: 'namelessRecord', coordinates: null },
    ]);
  });

  it('reads hundreds of places', () => {
    expect(readNames(createGeoJson([1, 1], { name: 'Museum' }, 700))).toHaveLength(700);
  });
});

describe('KML', () => {
  const POINT = '<Point><coordinates>\n -71.06,42.36,0\n</coordinates></Point>';

  function createKml(content) {
    return `<?xml version="1.0"?>
      <kml xmlns="http://www.opengis.net/kml/2.2"><Document><name>Map</name>${content}</Document></kml>`;
  }

  it.each([
    `<Placemark><name>Mac &amp; Co</name>${POINT}</Placemark>`,
    `<Placemark><name><![CDATA[Mac & Co]]></name>${POINT}</Placemark>`,
    `<Folder><name>A</name><Folder><Placemark><name>Mac &#38; Co</name>${POINT}</Placemark></Folder></Folder>`,
    `<Placemark><name>Mac &amp; Co</name><MultiGeometry>${POINT}</MultiGeometry></Placemark>`,
  ])('reads the name and the point of %j', content => {
    expect(readPlaces(createKml(content))).toEqual([{ name: 'Mac & Co', coordinates }]);
  });

  it('reads an address without a point', () => {
    const text = createKml('<Placemark><name>Deli</name><address>5 Elm St</address></Placemark>');

    expect(readPlaces(text)).toEqual([{ name: 'Deli', address: '5 Elm St' }]);
  });

  it('reads a description as plain notes', () => {
    const description = '<description><![CDATA[<b>Cash</b> only<br>Slow]]></description>';

    expect(readPlaces(createKml(`<Placemark><name>Deli</name>${description}</Placemark>`))).toEqual(
      [{ name: 'Deli', notes: 'Cash only\nSlow' }],
    );
  });

  it('drops a description that is a web page', () => {
    const description = '<description><![CDATA[<script>redirect()</script>]]></description>';

    expect(readPlaces(createKml(`<Placemark><name>Deli</name>${description}</Placemark>`))).toEqual(
      [{ name: 'Deli' }],
    );
  });

  it('reports a file that only links to a map', () => {
    const text = createKml(
      '<NetworkLink><Link><href>https://example.com</href></Link></NetworkLink>',
    );

    expect(readList(text).failure).toBe('networkLink');
  });
});

it('reads the waypoints of a GPX file, and not its track', () => {
  const text = `<gpx version="1.1">
    <wpt lat="42.36" lon="-71.06"><name>Taco Norte</name><desc>Cash only</desc></wpt>
    <trk><name>Walk</name><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>
  </gpx>`;

  expect(readPlaces(text)).toEqual([{ name: 'Taco Norte', notes: 'Cash only', coordinates }]);
});
