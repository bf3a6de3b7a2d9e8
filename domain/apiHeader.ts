/**
 * Every route answers with this header. Hotspots, filters and proxies answer too, with any status
 * and body, and the app must not roll back an edit, drop a team or sign anyone out on their word.
 */
export const API_HEADER = 'kerbline-api';
