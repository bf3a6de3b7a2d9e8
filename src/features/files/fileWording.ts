import { FILE_TOO_LARGE_MESSAGE } from '../../../domain/files';
import type { FileAsset } from '../../../domain/records/fileAsset';
import type { IconName } from '../../components/ui';
import { formatDay, formatFileSize, joinFacts } from '../../helpers/format';

/** Of the types that both systems draw by themselves. */
export function isPhoto({ mime }: { mime: string }): boolean {
  return /^image\/(jpeg|png|webp|gif)$/.test(mime);
}

export function fileIcon(file: { mime: string }): IconName {
  return isPhoto(file) ? 'image-outline' : 'document-text-outline';
}

export function fileSummary({ size, createdAt }: FileAsset): string {
  return joinFacts(formatFileSize(size), formatDay(createdAt));
}

export function tooLargeMessage(files: readonly { name: string }[]): string {
  return files.map(({ name }) => `${name} wasn’t added. ${FILE_TOO_LARGE_MESSAGE}`).join('\n');
}
