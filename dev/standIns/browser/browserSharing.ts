import type { Sharing } from '../../../src/services/services';

/** A shared file is downloaded, and shared text goes to the clipboard. */
export const browserSharing: Sharing = {
  async shareFile({ name, mime, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mime }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};
