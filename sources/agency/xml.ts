import { parse, type TNode } from 'txml/txml';

import { FeedError } from '../feedError';

export type XmlElement = TNode;

/** The text of each direct child that has any, by the child's name. */
export type Fields = Map<string, string>;

/** Far above any real text. A longer one is missing. */
const LONGEST_FIELD = 10_000;

function malformed(message: string): FeedError {
  return new FeedError('malformed', message);
}

/** The root element of a whole document. txml alone accepts error pages and cut downloads. */
export function readRoot(reply: string, name: string): XmlElement {
  if (reply.trim() === '') throw malformed('the reply is empty');
  const start = reply.indexOf(`<${name}`);
  // txml never returns from a <script> or <style> that is not closed.
  if (start < 0 || reply.includes('<script') || reply.includes('<style')) {
    throw malformed(`the reply is not the <${name}> feed`);
  }
  const end = reply.lastIndexOf(`</${name}`);
  if (end < 0) throw malformed(`the reply is cut short: </${name}> is missing`);

  try {
    // With these options txml returns one element, and the position at which it ended.
    const root = parse(reply, {
      pos: start,
      parseNode: true,
      setPos: true,
      decodeEntities: reply.includes('&'),
      selfClosingTags: [],
    }) as unknown as XmlElement & { pos: number };
    if (root.tagName === name && root.pos > end) return root;
  } catch {
    // Reported below, with the other documents that txml could not read to their end.
  }
  throw malformed('the reply is not well-formed XML');
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && child.tagName === name,
  );
}

/** Markup inside a text parts it as a space does, so that "1<br/>2" is neither 1 nor 12. */
function joinedText({ children }: XmlElement): string {
  return children
    .flatMap((child) => (typeof child === 'string' ? child : child.children))
    .filter((piece) => typeof piece === 'string')
    .join(' ');
}

export function fieldsOf(parent: XmlElement | undefined): Fields {
  const fields: Fields = new Map();
  for (const child of parent?.children ?? []) {
    if (typeof child === 'string') continue;
    const first = child.children[0];
    if (typeof first !== 'string') continue;
    const text = child.children.length === 1 ? first : joinedText(child);
    if (text.length <= LONGEST_FIELD) fields.set(child.tagName, text.trim());
  }
  return fields;
}
