import { useMutation } from '@tanstack/react-query';
import type { Course } from '../../../domain/records/circuit';
import {
  courseOfFile,
  drivenLayouts,
  type DrivenLayout,
} from '../../services/circuits/drawingSources';
import { pauseForScreen } from '../../services/pauseForScreen';
import type { Action } from '../core/action';
import { useServices } from '../core/useServices';
import { useTeamRecords } from '../records/useRecords';

export function useDrivenLayouts(): DrivenLayout[] {
  return useTeamRecords(drivenLayouts).data ?? [];
}

/** Opens the system's picker and reads the recording's course. Null when the user cancels. */
export function usePickCourse(): Action<void, Course | null> {
  const { picker } = useServices();
  return useMutation({
    async mutationFn() {
      const file = (await picker.pickDocuments({ multiple: false })).at(0);
      return file ? courseOfFile(file, pauseForScreen()) : null;
    },
  });
}
