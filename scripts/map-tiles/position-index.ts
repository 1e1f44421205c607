import Flatbush from 'flatbush';

import { expandBounds, getDistanceKm, type Position } from './geometry';

interface Neighbor {
  index: number;
  position: Position;
  distanceKm: number;
}

export class PositionIndex {
  private readonly spatialIndex: Flatbush;

  constructor(private readonly positions: Position[]) {
    this.spatialIndex = new Flatbush(positions.length);
    for (const [lon, lat] of positions) this.spatialIndex.add(lon, lat, lon, lat);
    this.spatialIndex.finish();
  }

  /** Returns the positions within `radiusKm` of `center`, nearest first. */
  findNeighbors(center: Position, radiusKm: number): Neighbor[] {
    return this.spatialIndex
      .search(...expandBounds([...center, ...center], radiusKm))
      .map((index) => {
        const position = this.positions[index] as Position;
        return { index, position, distanceKm: getDistanceKm(center, position) };
      })
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((a, b) => a.distanceKm - b.distanceKm);
  }
}
