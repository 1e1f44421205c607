import type { Tile, TileAddress } from '@/domain/map/tile';
import { encodeTileArchive } from '@/domain/map/tile-archive';
import { createTileService, type TileService } from '@/services/tile-service';

export const ARCHIVE_FAILURES = ['corrupt', 'missing'] as const;

type ArchiveOutcome = 'loaded' | 'pending' | (typeof ARCHIVE_FAILURES)[number];

/** The real tile service over empty in-memory archives, in which the world is open sea. */
export class FakeTiles implements TileService {
  readonly readArchiveNames: string[] = [];
  private readonly service = createTileService((name) => this.readArchive(name));

  constructor(public outcome: ArchiveOutcome = 'loaded') {}

  loadTile(address: TileAddress): Promise<Tile> {
    return this.service.loadTile(address);
  }

  private async readArchive(name: string): Promise<Uint8Array> {
    this.readArchiveNames.push(name);
    if (this.outcome === 'missing') throw new Error(`Simulated missing archive "${name}".`);
    if (this.outcome === 'pending') return new Promise(() => undefined);
    const bytes = encodeTileArchive([]);
    return this.outcome === 'corrupt' ? bytes.slice(0, -1) : bytes;
  }
}
