/** Without full-width forms, or the unseen marks that come along from an address book or a chat. */
export function plainCharacters(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}
