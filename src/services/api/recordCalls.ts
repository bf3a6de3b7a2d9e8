import type { ChangePage, Edit, EditReply } from '../../../domain/sync';
import type { ApiClient } from './client';

/** The server's side of one set of records: a team's, or the user's own. */
export interface RecordCalls {
  sendEdit(edit: Edit): Promise<EditReply>;
  changesAfter(cursor: number): Promise<ChangePage>;
}

function recordCalls(api: ApiClient, root: string, senderId: string): RecordCalls {
  return {
    sendEdit: (edit) =>
      api.call({ method: 'POST', path: `${root}/edits`, body: { ...edit, senderId } }),
    changesAfter: (cursor) => api.call({ method: 'GET', path: `${root}/changes?after=${cursor}` }),
  };
}

export function teamRecordCalls(api: ApiClient, senderId: string, teamId: string): RecordCalls {
  return recordCalls(api, `/teams/${teamId}`, senderId);
}

export function personalRecordCalls(api: ApiClient, senderId: string): RecordCalls {
  return recordCalls(api, '/account', senderId);
}
