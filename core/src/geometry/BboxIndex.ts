import Flatbush from 'flatbush';
import type { Bbox } from './bbox';

/** A static R-tree that returns its items, in their original order. It may be empty. */
export class BboxIndex<Item extends { bbox: Bbox }> {
  /** Bounds all items. */
  readonly bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  private readonly tree?: Flatbush;

  constructor(readonly items: readonly Item[]) {
    if (items.length === 0) return;
    const tree = new Flatbush(items.length);
    for (const { bbox } of items) tree.add(bbox[0], bbox[1], bbox[2], bbox[3]);
    tree.finish();
    this.tree = tree;
    this.bbox = [tree.minX, tree.minY, tree.maxX, tree.maxY];
  }

  findIntersecting(bbox: Bbox): Item[] {
    const indices = this.tree?.search(bbox[0], bbox[1], bbox[2], bbox[3]) ?? [];
    return indices.sort((first, second) => first - second).map(index => this.items[index] as Item);
  }

  hasIntersecting(bbox: Bbox, predicate: (item: Item) => boolean): boolean {
    return this.tree?.collides(...bbox, index => predicate(this.items[index] as Item)) ?? false;
  }
}
