import { arrivals } from '../../../src/services/device/arrivals';
import type { Links, OutsideFile } from '../../../src/services/services';
import { fromBrowserFile } from './browserPicker';

/** `?link=` stands in for a link that launches the app, and a dropped file for "Open with". */
export function browserLinks(): Links {
  const links = arrivals<string>();
  const files = arrivals<OutsideFile>();

  new URLSearchParams(location.search).getAll('link').forEach(links.deliver);
  window.addEventListener('dragover', (event) => event.preventDefault());
  window.addEventListener('drop', (event) => {
    event.preventDefault();
    Array.from(event.dataTransfer?.files ?? [], fromBrowserFile).forEach(files.deliver);
  });

  return {
    onLink: links.subscribe,
    onFile: files.subscribe,
    openUrl: async (url) => void window.open(url),
    openAppSettings: async () => undefined,
  };
}
