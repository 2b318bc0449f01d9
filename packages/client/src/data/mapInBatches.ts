/** Keeps open files well below the limit of 256 descriptors per process. */
const BATCH_SIZE = 64;

/** Maps `items` in order, with at most `BATCH_SIZE` file operations pending. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += BATCH_SIZE) {
    const batch = items.slice(index, index + BATCH_SIZE);
    results.push(...(await Promise.all(batch.map(mapItem))));
  }
  return results;
}
