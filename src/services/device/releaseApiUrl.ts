/** Android allows plain HTTP app-wide for the loggers' sake, so this keeps it from the server. */
export function releaseApiUrl(setting: string | undefined): string {
  if (!setting || !/^https:\/\/[^\s/]+(\/\S*)?$/.test(setting)) {
    throw new Error('Set EXPO_PUBLIC_API_URL to the server’s https:// address.');
  }
  return setting.replace(/\/+$/, '');
}
