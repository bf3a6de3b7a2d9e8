export const MAX_FILE_BYTES = 25 * 1024 * 1024;

export const FILE_TOO_LARGE_MESSAGE = 'This file is larger than the 25 MB limit.';
