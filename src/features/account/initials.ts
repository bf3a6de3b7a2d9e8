/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name.match(/\S+/g)?.map((word) => Array.from(word)[0]) ?? [];
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
