interface Arrivals<Item> {
  deliver(item: Item): void;
  subscribe(listener: (item: Item) => void): () => void;
}

/** Keeps what arrives while nobody listens, as before sign-in, for the next listener. */
export function arrivals<Item>(): Arrivals<Item> {
  const listeners = new Set<(item: Item) => void>();
  const waiting: Item[] = [];

  return {
    deliver(item) {
      if (listeners.size === 0) waiting.push(item);
      for (const listener of [...listeners]) listener(item);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const item of waiting.splice(0)) listener(item);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
