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

/** Limits `text` to `maxLength` UTF-16 code units, ellipsis included, without dividing a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trimEnd()}…`;
}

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

/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`, in hexadecimal. */
export function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16).padStart(8, '0');
}
