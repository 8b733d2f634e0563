export const DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

export function escapeXml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** One element a field. As in the agency's feeds, an absent value is an empty element. */
export function elements(fields: Record<string, string | number | false | undefined>): string {
  return Object.entries(fields)
    .map(
      ([name, value = false]) =>
        `<${name}>${value === false ? '' : escapeXml(String(value))}</${name}>\n`,
    )
    .join('');
}
