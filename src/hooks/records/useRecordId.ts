import { useState } from 'react';
import { useNewId } from './useNewId';

/** The id that a form saves under. A new one is made once, so that saving twice makes one record. */
export function useRecordId(knownId?: string): string {
  const [freshId] = useState(useNewId());
  return knownId ?? freshId;
}
