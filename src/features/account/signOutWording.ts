import { formatCount } from '../../helpers/format';

interface UnsentWork {
  changeCount: number;
  importCount: number;
}

/** What signing out would lose. Null when the server has everything. */
export function unsentWorkWarning({ changeCount, importCount }: UnsentWork): string | null {
  const parts = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    importCount > 0 && formatCount(importCount, 'unfinished import'),
  ].filter(Boolean);
  if (parts.length === 0) return null;
  return `If you sign out now, you lose ${parts.join(' and ')} that only this phone has.`;
}
