import type { KeyValueStorage, SecretStorage } from '../../../src/services/services';

export function memoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

export function memorySecrets(values = new Map<string, string>()): SecretStorage {
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}
