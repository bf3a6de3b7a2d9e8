import { useCallback, useState } from 'react';
import { useServices } from '../core/useServices';

export function useNewId(): () => string {
  const services = useServices();
  return useCallback(() => services.crypto.newId(), [services]);
}

/** The id that a form saves under. A new one is made once, so that saving twice makes one record. */
export function useRecordId(knownId?: string): string {
  const [freshId] = useState(useNewId());
  return knownId ?? freshId;
}
