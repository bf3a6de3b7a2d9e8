import { createStore, type StoreApi } from 'zustand/vanilla';
import type { JsonStore } from '../storage/jsonStore';

// A role change can roll back a day's edits at once. Nobody reads more than the last few.
const MAX_NOTICES = 20;

export interface Notice {
  id: string;
  message: string;
}

/** What sync has to tell the user, oldest first. Each is kept until it is dismissed. */
export interface Notices {
  state: StoreApi<readonly Notice[]>;
  add(message: string): Promise<void>;
  dismiss(id: string): Promise<void>;
}

export async function openNotices(jsonStore: JsonStore, newId: () => string): Promise<Notices> {
  const stored = (await jsonStore.read<Notice[]>('notices')) ?? [];
  const state = createStore<readonly Notice[]>(() => stored);

  function keep(notices: Notice[]): Promise<void> {
    state.setState(notices, true);
    return jsonStore.write({ notices });
  }

  return {
    state,
    add(message) {
      const others = state.getState().filter((notice) => notice.message !== message);
      return keep([...others, { id: newId(), message }].slice(-MAX_NOTICES));
    },
    dismiss: (id) => keep(state.getState().filter((notice) => notice.id !== id)),
  };
}
