export const LANGUAGES = ['ko', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One sentence in each language. `{{name}}` is filled from an error's `details`. */
export type Wording = Record<Language, string>;

/** Why a request was refused, by error code. */
export type RefusalTable = Record<string, Wording & { status: number }>;

/** What is wrong with one field. A zod rule gives the key as its message. */
export type HintTable = Record<string, Wording>;

export function wordingIn<Key extends string>(
  table: Record<Key, Wording>,
  language: Language
): Record<Key, string> {
  const entries = Object.entries<Wording>(table).map(([key, wording]) => [key, wording[language]]);
  return Object.fromEntries(entries) as Record<Key, string>;
}
