/** Returns the text of a document's body, with one space in place of tags. Entities stay encoded. */
export function extractBodyText(markup: string) {
  return markup
    .slice(markup.indexOf('<body>'))
    .replace(/(\s|<[^>]*>)+/g, ' ')
    .trim();
}
