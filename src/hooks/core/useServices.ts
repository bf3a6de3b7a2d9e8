import type { Services } from '../../services/services';
import { useData } from './dataContext';

export function useServices(): Services {
  return useData().services;
}
