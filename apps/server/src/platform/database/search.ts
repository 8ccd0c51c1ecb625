import { customType } from 'drizzle-orm/pg-core';

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

// Normalising can turn one character into many, and a lexeme has a limited size.
const MAX_LETTERS = 100;

/** Case and spacing vary with whoever types a Korean name, and iPhones curl an apostrophe. */
function letters(text: string): string[] {
  return [...text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/[‘’]/g, "'")].slice(
    0,
    MAX_LETTERS
  );
}

function lexeme(characters: string[]): string {
  return `'${characters.join('').replace(/['\\]/g, '$&$&')}'`;
}

/** As a `tsvector`. */
export function nameEndings(name: string): string {
  const endings = letters(name).map((_, start, all) => all.slice(start));
  // Words find nothing that endings do not, but they show the planner which searches are common.
  const words = name.split(/\s/).map(letters);
  return [...endings, ...words.filter((word) => word.length > 0)].map(lexeme).join(' ');
}

/** A `tsquery` for names that hold this text anywhere. */
export function nameQuery(search: string): string {
  return `${lexeme(letters(search))}:*`;
}
