/** The form in which words are compared: no case, accents, spaces or hyphens, and э as е. */
export function fold(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u2010-\u2015\s-]/g, '')
    .replace(/э/g, 'е');
}
