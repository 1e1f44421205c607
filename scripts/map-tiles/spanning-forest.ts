import { group } from 'd3-array';

/** `start` and `end` are node indexes. */
export interface Edge {
  start: number;
  end: number;
  lengthKm: number;
}

/** Kruskal's algorithm. Returns the edges of each minimum spanning tree. */
export function findSpanningTrees<TreeEdge extends Edge>(edges: TreeEdge[]): TreeEdge[][] {
  const parents = new Map<number, number>();
  function findRoot(node: number): number {
    const parent = parents.get(node);
    if (parent === undefined) return node;
    const root = findRoot(parent);
    parents.set(node, root);
    return root;
  }

  const forest: TreeEdge[] = [];
  for (const edge of edges.toSorted((a, b) => a.lengthKm - b.lengthKm)) {
    const [startRoot, endRoot] = [findRoot(edge.start), findRoot(edge.end)];
    if (startRoot === endRoot) continue;
    parents.set(startRoot, endRoot);
    forest.push(edge);
  }
  return [...group(forest, ({ start }) => findRoot(start)).values()];
}
