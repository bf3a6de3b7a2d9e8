// What a file system refuses, and what Android's file addresses can't hold.
const UNSAFE_CHARACTERS = /[\x00-\x1f\x7f-\x9f/\\:*?"<>|[\]{}^`%#]+/g;

/** At up to four bytes each, these and an extension fit a file system's 255. */
const MAX_TITLE_CHARACTERS = 60;

/** A name that stays one file in one folder, whatever a user typed into it. */
export function safeFileName(name: string): string {
  const extension = name.match(/\.\w{1,10}$/)?.[0] ?? '';
  const title = name
    .slice(0, name.length - extension.length)
    .replace(UNSAFE_CHARACTERS, '-')
    .replace(/^[\s.-]+/, '');
  return `${[...title].slice(0, MAX_TITLE_CHARACTERS).join('').trim() || 'File'}${extension}`;
}
