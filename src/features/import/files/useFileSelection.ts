import { useState } from 'react';
import type { OfferedFile } from './offeredFiles';

export interface FileSelection<Item> {
  offered: OfferedFile<Item>[];
  selected: OfferedFile<Item>[];
  select: (files: OfferedFile<Item>[], isSelected: boolean) => void;
}

/** Keeps only what the user has changed, so a file that a refresh brings can come selected too. */
export function useFileSelection<Item>(offered: OfferedFile<Item>[]): FileSelection<Item> {
  const [changed, setChanged] = useState<ReadonlyMap<string, boolean>>(new Map());
  return {
    offered,
    selected: offered.filter(
      ({ key, isSelectable, comesSelected }) => isSelectable && (changed.get(key) ?? comesSelected),
    ),
    select(files, isSelected) {
      const entries = files.map(({ key }): [string, boolean] => [key, isSelected]);
      setChanged((before) => new Map([...before, ...entries]));
    },
  };
}
