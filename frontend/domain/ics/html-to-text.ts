const HTML_TAG_PATTERN =
  /<\/?(a|b|br|div|em|html-blob|i|li|ol|p|span|strong|u|ul|wbr)(\s[^<>]*)?\/?>/gi;
const HTML_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  '#39': "'",
  nbsp: ' ',
};

/** Converts the markup of Google Calendar's description editor. Text without it is unchanged. */
export function convertHtmlToText(html: string): string {
  if (!html.includes('<') || html.search(HTML_TAG_PATTERN) === -1) return html;
  return html
    .replace(
      /<a\s[^<>]*?href="([^"<>]*)"[^<>]*>(.{0,500}?)<\/a>/gi,
      (_link, url: string, label: string) => (label.includes('://') ? label : `${label} (${url})`),
    )
    .replace(/<li>/gi, '\n• ')
    .replace(/<br\s*\/?>|<\/(div|ol|p|ul)>/gi, '\n')
    .replace(HTML_TAG_PATTERN, '')
    .replace(/&(amp|lt|gt|quot|#39|nbsp);/g, (_entity, name: string) => HTML_ENTITIES[name])
    .trim();
}
