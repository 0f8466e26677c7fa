/** Returns the first letters of the first and last word of `name`. */
export function getInitials(name: string): string {
  // Destructuring takes a whole code point, and NFC keeps an accent with its letter.
  const letters = name
    .normalize("NFC")
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join("").toUpperCase();
}
