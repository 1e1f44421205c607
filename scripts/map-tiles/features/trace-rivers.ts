import { group } from 'd3-array';

import type { Position } from '../geometry';
import { PositionIndex } from '../position-index';
import { findSpanningTrees, type Edge } from '../spanning-forest';

interface Branch {
  /** Node indexes, from the leaf toward the root. */
  nodes: number[];
  lengthKm: number;
}

const MAX_GAP_KM = 5.5;
/** Shorter branches are mostly oxbows, ditches and the opposite bank. */
const MIN_BRANCH_LENGTH_KM = 18;

/**
 * The OpenStreetMap extract reduces a narrow river to a row of tiny polygons, about 2 km apart.
 * Returns the lines through their `centroids`: the long branches of the minimum spanning forest.
 */
export function traceRivers(centroids: Position[]): Position[][] {
  const positionIndex = new PositionIndex(centroids);
  const edges = centroids.flatMap((centroid, start) =>
    positionIndex
      .findNeighbors(centroid, MAX_GAP_KM)
      .filter(({ index }) => index > start)
      .map(({ index, distanceKm }): Edge => ({ start, end: index, lengthKm: distanceKm })),
  );
  return findSpanningTrees(edges)
    .flatMap(listLongBranches)
    .map(({ nodes }) => nodes.map((node) => centroids[node] as Position));
}

function listLongBranches(tree: Edge[]): Branch[] {
  const reversedEdges = tree.map((edge) => ({ ...edge, start: edge.end, end: edge.start }));
  const edgesByStart = group([...tree, ...reversedEdges], ({ start }) => start);

  /** Returns the branches below `node`. The first is the longest, and ends at `node`. */
  function splitBranches(node: number, parent?: number): [Branch, ...Branch[]] {
    const subtrees = (edgesByStart.get(node) ?? [])
      .filter(({ end }) => end !== parent)
      .map(({ end, lengthKm }) => {
        const [longest, ...others] = splitBranches(end, node);
        const extended = { nodes: [...longest.nodes, node], lengthKm: longest.lengthKm + lengthKm };
        return { extended, others };
      });
    const [longest = { nodes: [node], lengthKm: 0 }, ...siblings] = subtrees
      .map(({ extended }) => extended)
      .sort((a, b) => b.lengthKm - a.lengthKm);
    return [longest, ...siblings.filter(isLong), ...subtrees.flatMap(({ others }) => others)];
  }

  // The leaf that is farthest from any node is one end of the tree's longest path.
  const [{ nodes }] = splitBranches((tree[0] as Edge).start);
  return splitBranches(nodes[0] as number).filter(isLong);
}

function isLong({ lengthKm }: Branch): boolean {
  return lengthKm >= MIN_BRANCH_LENGTH_KM;
}
