import { useCallback } from 'react';
import { useServices } from '../core/useServices';

export function useNewId(): () => string {
  const services = useServices();
  return useCallback(() => services.crypto.newId(), [services]);
}
