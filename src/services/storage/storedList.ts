import type { JsonStore } from './jsonStore';

interface Entry<Item> {
  order: number;
  item: Item;
}

/** Items in the order that they were added, each a stored value. Memory follows storage. */
export class StoredList<Item extends { id: string }> {
  /** A new array after each change. */
  items: readonly Item[] = [];
  private entries: Entry<Item>[] = [];

  private constructor(private readonly jsonStore: JsonStore) {}

  static async open<Item extends { id: string }>(jsonStore: JsonStore): Promise<StoredList<Item>> {
    const list = new StoredList<Item>(jsonStore);
    const entries = await jsonStore.values<Entry<Item>>();
    list.hold(entries.sort((a, b) => a.order - b.order));
    return list;
  }

  find(id: string): Item | undefined {
    return this.items.find((item) => item.id === id);
  }

  /** Replaces the item that has this id, or else adds it at the end. */
  async put(item: Item): Promise<void> {
    const old = this.entries.find((entry) => entry.item.id === item.id);
    const entry = { order: old?.order ?? (this.entries.at(-1)?.order ?? 0) + 1, item };
    await this.jsonStore.write({ [item.id]: entry });
    this.hold(
      old ? this.entries.map((each) => (each === old ? entry : each)) : [...this.entries, entry],
    );
  }

  async remove(id: string): Promise<void> {
    if (!this.find(id)) return;
    await this.jsonStore.remove([id]);
    this.hold(this.entries.filter(({ item }) => item.id !== id));
  }

  private hold(entries: Entry<Item>[]): void {
    this.entries = entries;
    this.items = entries.map(({ item }) => item);
  }
}
