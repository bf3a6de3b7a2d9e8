import type { Logger, LoggerKind } from '../../../domain/records/logger';
import { formatDayAndClock } from '../../helpers/format';

interface KindWording {
  name: string;
  detail: string;
  /** The start of the name that the wizard suggests. */
  shortName: string;
  switchOn: string;
  join: string;
}

export const LOGGER_KINDS: Record<LoggerKind, KindWording> = {
  mychron: {
    name: 'AiM MyChron',
    detail: 'MyChron 5, 5S and 6',
    shortName: 'MyChron',
    switchOn: 'Switch the MyChron on, with its Wi-Fi enabled, and close AiM’s own app.',
    join: 'In the phone’s Wi-Fi settings, join the network that starts with “AiM” or “MyChron”.',
  },
  http: {
    name: 'Other Wi-Fi logger',
    detail: 'One that serves its files over HTTP',
    shortName: 'Logger',
    switchOn: 'Switch the logger on, with its Wi-Fi enabled.',
    join: 'In the phone’s Wi-Fi settings, join the logger’s own network.',
  },
};

export function joinSteps(kind: LoggerKind): string[] {
  const { switchOn, join } = LOGGER_KINDS[kind];
  return [
    switchOn,
    join,
    'If the phone warns that it has no internet, stay on it. Then come back here.',
  ];
}

export function loggerSubtitle({ serial, lastConnectedAt }: Logger): string {
  return `Serial ${serial}\nLast connected: ${formatDayAndClock(lastConnectedAt)}`;
}
