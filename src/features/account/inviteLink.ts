import { INVITE_CODE_LENGTH } from '../../../domain/teams';

const LINK_START = 'kerbline://join/';
const LINK = new RegExp(`${LINK_START}([a-z0-9]{${INVITE_CODE_LENGTH}})\\b`, 'i');

export function inviteLink(inviteCode: string): string {
  return LINK_START + inviteCode;
}

/** The code of an invite link, which may stand anywhere in a longer text. */
export function codeInInviteLink(text: string): string | null {
  return LINK.exec(text)?.[1].toUpperCase() ?? null;
}
