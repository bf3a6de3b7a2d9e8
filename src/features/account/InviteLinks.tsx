export function InviteLinks(): null {
  return null;
}
