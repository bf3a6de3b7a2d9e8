/** Every TanStack Query key. */
export const queryKeys = {
  teamRecords: (teamId: string) => ['records', 'team', teamId] as const,
  personalRecords: () => ['records', 'personal'] as const,
  lapSamples: (sampleKey: string) => ['lapSamples', sampleKey] as const,
  recording: (rawKey: string) => ['recording', rawKey] as const,
  photo: (storageKey: string) => ['photo', storageKey] as const,
  comparison: (inputs: object) => ['comparison', inputs] as const,
  insights: (inputs: object) => ['insights', inputs] as const,
  loggerFiles: (loggerId: string) => ['loggerFiles', loggerId] as const,
  locationPermission: () => ['location', 'permission'] as const,
  phonePosition: () => ['location', 'position'] as const,
};
