/** Only the web build has a page to look after. */
export function BrowserPage(): null {
  return null;
}
