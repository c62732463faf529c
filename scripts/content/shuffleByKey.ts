import { hash } from "node:crypto";

/** Orders `items` by a hash of their keys, so that every build shuffles alike. */
export function shuffleByKey<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, rank: hash("sha1", getKey(item), "buffer").readUInt32BE() }))
    .sort((left, right) => left.rank - right.rank)
    .map(({ item }) => item);
}
