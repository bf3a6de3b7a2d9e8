export function OpenedFiles(): null {
  return null;
}
