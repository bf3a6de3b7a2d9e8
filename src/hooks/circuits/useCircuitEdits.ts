import { useMutation } from '@tanstack/react-query';
import type { Layout } from '../../../domain/records/circuit';
import { storedIdsOf } from '../../services/circuits/layouts';
import { sketchIdOf } from '../../services/circuits/sketchId';
import type { Action } from '../core/action';
import { useTeamData } from '../core/useTeamData';
import { useRecordId } from '../records/useIds';
import { useTeamRecords } from '../records/useRecords';
import { useMayWrite } from '../teams/useTeam';

type LayoutIdentity = Pick<Layout, 'id' | 'circuitId' | 'createdAt'>;

/** What a form adds to a course to save it as a new layout. Saving twice makes one record. */
export function useNewLayout(circuitId: string): (from: { isSketch: boolean }) => LayoutIdentity {
  const freshId = useRecordId();
  return ({ isSketch }) => ({
    id: isSketch ? sketchIdOf(circuitId) : freshId,
    circuitId,
    createdAt: new Date().toISOString(),
  });
}

/** Also removes the layouts that are read as one with it, which would show in its place. */
export function useDeleteLayout(): Action<Layout> {
  const { book } = useTeamData();
  return useMutation({
    async mutationFn(layout) {
      for (const id of storedIdsOf(book.records(), layout).reverse())
        await book.remove({ kind: 'layout', id });
    },
  });
}

/** A handed-over record is its sender's until it reaches the team. */
export function useMayChange(kind: 'circuit' | 'layout', id: string): boolean {
  const isHandedOver = useTeamRecords((records) => records.isLocalCopy(kind, id)).data;
  return useMayWrite(kind) && !isHandedOver;
}
