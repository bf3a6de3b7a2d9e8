import type { FilePicker, OutsideFile } from '../../../src/services/services';

export function fromBrowserFile(file: File): OutsideFile {
  return {
    name: file.name,
    mime: file.type || 'application/octet-stream',
    size: file.size,
    read: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

function pick(options: { multiple: boolean; accept?: string }): Promise<OutsideFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
  return new Promise((resolve) => {
    input.onchange = () => resolve(Array.from(input.files ?? [], fromBrowserFile));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const browserPicker: FilePicker = {
  pickDocuments: pick,
  pickPhotos: () => pick({ multiple: true, accept: 'image/*' }),
};
