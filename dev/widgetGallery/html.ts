export type Style = Record<string, string | number | undefined | false>;

function escapeText(text: string): string {
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

/** Numbers are pixels. */
export function box(style: Style, content = '', attributes = ''): string {
  const rules = Object.entries(style)
    .filter(([, value]) => value !== undefined && value !== false)
    .map(([name, value]) => `${name}:${value}${typeof value === 'number' ? 'px' : ''}`);
  return `<div style="${rules.join(';')}" ${attributes}>${content}</div>`;
}

/** The page's script shrinks it to its parent, as the phones do. */
export function fittedText(text: string, lines: number, style: Style): string {
  return box(style, escapeText(text), `data-lines="${lines}"`);
}
