import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { MAX_WAYPOINT_COUNT } from './limits';
import { createWaypoint, type Waypoint, type WaypointElement } from './waypoint';

const REPLACEMENT_CHARACTER = '\uFFFD';

function getLocalName(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

/** Collects waypoints from XML that arrives in chunks. `parser` throws on malformed XML. */
export class GpxReader {
  readonly parser = new SaxesParser();
  readonly waypoints: Waypoint[] = [];
  skippedCount = 0;
  rootName: string | null = null;
  /** True if a name holds the character that a decoder substitutes for invalid UTF-8. */
  hasUndecodedName = false;
  /** The local names of the open elements, such as "/gpx/wpt/name". */
  path = '';
  private element: WaypointElement = { name: '', type: '', extension: {} };

  constructor() {
    this.parser.on('opentagstart', ({ name }) => {
      this.rootName ??= getLocalName(name);
    });
    this.parser.on('opentag', (tag) => this.openElement(tag));
    this.parser.on('closetag', () => this.closeElement());
    this.parser.on('text', (text) => this.appendText(text));
    this.parser.on('cdata', (text) => this.appendText(text));
  }

  /** Returns the code of an error that stops parsing, or null if there is none yet. */
  findErrorCode(): 'notGpx' | 'notUtf8' | 'tooManyWaypoints' | null {
    if (this.rootName !== null && this.rootName !== 'gpx') return 'notGpx';
    if (this.hasUndecodedName) return 'notUtf8';
    return this.countElements() > MAX_WAYPOINT_COUNT ? 'tooManyWaypoints' : null;
  }

  countElements(): number {
    return this.waypoints.length + this.skippedCount;
  }

  private openElement({ name, attributes }: SaxesTagPlain): void {
    this.path += `/${getLocalName(name)}`;
    if (this.path === '/gpx/wpt') {
      const { lat, lon } = attributes;
      this.element = { lat, lon, name: '', type: '', extension: {} };
    } else if (this.path === '/gpx/wpt/extensions/spot') {
      this.element.extension = attributes;
    }
  }

  private closeElement(): void {
    if (this.path === '/gpx/wpt') {
      this.hasUndecodedName ||= this.element.name.includes(REPLACEMENT_CHARACTER);
      const waypoint = createWaypoint(this.element, this.countElements() + 1);
      if (waypoint) this.waypoints.push(waypoint);
      else this.skippedCount += 1;
    }
    this.path = this.path.slice(0, this.path.lastIndexOf('/'));
  }

  private appendText(text: string): void {
    if (this.path === '/gpx/wpt/name') this.element.name += text;
    else if (this.path === '/gpx/wpt/type') this.element.type += text;
  }
}
