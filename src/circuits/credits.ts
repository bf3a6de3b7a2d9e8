/** Shown wherever a bundled outline is, as the data's licence requires. */
export const MAP_CREDIT = {
  text: 'Circuit data © OpenStreetMap contributors, ODbL',
  url: 'https://www.openstreetmap.org/copyright',
};

/** Shown beside the list of circuits. */
export const LIST_NOTICE =
  'The circuit list is made from OpenStreetMap data and is available under the Open Database ' +
  'License 1.0. Some names come from Wikidata (CC0) and one from magomar/tdrace (MIT). Regions ' +
  'come from Natural Earth (public domain), and country names from Unicode CLDR.';
