/** Letters that Unicode doesn't take apart into a plain letter and an accent. */
const PLAIN_LETTERS: Record<string, string | undefined> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'e',
  ς: 'σ',
};

const ACCENT = /[\u0300-\u036f]/;
const PUNCTUATION = `!"&'(),./:«·»-–—‘’“”„`;

function plainCharacter(character: string): string {
  if (ACCENT.test(character)) return '';
  if (PUNCTUATION.includes(character)) return ' ';
  return PLAIN_LETTERS[character] ?? character;
}

/** Text in lower case without accents or punctuation, as someone in a hurry would type it. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z ]/g, plainCharacter);
}
