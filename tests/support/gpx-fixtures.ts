const GPX_START_TAG =
  '<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">';

export function createGpx(body: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${GPX_START_TAG}\n${body}\n</gpx>\n`;
}

export function createWpt(
  name: string,
  lat: number | string = 45,
  lon: number | string = -93,
): string {
  return `<wpt lat="${lat}" lon="${lon}">\n  <name>${name}</name>\n</wpt>\n`;
}

/** Returns `count` distinct waypoints with the extra elements that a GPS unit writes. */
export function createWaypointGpx(count: number): string {
  const waypoints = Array.from({ length: count }, (_, index) => {
    const lat = (30 + index * 0.003).toFixed(6);
    const lon = (-110 + (index % 97) * 0.3).toFixed(6);
    return `<wpt lat="${lat}" lon="${lon}"><ele>281.4</ele><time>2027-10-01T12:00:00Z</time><name>Mark ${index + 1}</name><sym>Flag, Blue</sym></wpt>`;
  });
  return createGpx(waypoints.join('\n'));
}

/** Returns about 10 MB of track points in 100 segments, followed by one waypoint. */
export function createTrackGpx(): string {
  const point =
    '<trkpt lat="45.123456" lon="-93.123456"><ele>281.4</ele><time>2027-10-01T12:00:00Z</time></trkpt>\n';
  const segment = `<trkseg>${point.repeat(1000)}</trkseg>`;
  return createGpx(`<trk>${segment.repeat(100)}</trk>${createWpt('Boat ramp')}`);
}

/** Has four new waypoints, one that equals `OAK_RIDGE`, one repeat and one invalid waypoint. */
export const MIXED_GPX = createGpx(
  [
    createWpt('Elk wallow', 39.6, -106.1),
    createWpt('Étang &amp; dam', 46.8, -71.3),
    createWpt('', 44.2, -92.4),
    createWpt('The deep hole below the second railroad bridge', 36.4, -92.6),
    createWpt('Oak Ridge stand'),
    createWpt('Elk wallow', 39.6, -106.1),
    createWpt('No fix', '', ''),
  ].join(''),
);
