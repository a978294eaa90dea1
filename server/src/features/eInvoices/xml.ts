import { create } from 'xmlbuilder2';

/**
 * Children in document order. A key that starts with `@` is an attribute and `#` is the text.
 * An array repeats its element; null, undefined and the empty string omit it.
 */
export interface XmlElement {
  [name: string]: string | null | undefined | XmlElement | XmlElement[];
}

type XmlBuilder = ReturnType<typeof create>;

// The complement of the Char production of XML 1.0.
const INVALID_CHARACTER_PATTERN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

/** xmlbuilder2 leaves an ampersand that starts an entity as it is, so `&amp;` would become `&`. */
function escapeText(text: string): string {
  return text.replace(INVALID_CHARACTER_PATTERN, '\uFFFD').replaceAll('&', '&amp;');
}

function appendText(builder: XmlBuilder, name: string, text: string): void {
  if (name.startsWith('@')) {
    builder.att(name.slice(1), escapeText(text));
  } else {
    (name === '#' ? builder : builder.ele(name)).txt(escapeText(text));
  }
}

function appendContent(builder: XmlBuilder, element: XmlElement): void {
  for (const [name, value] of Object.entries(element)) {
    if (!value) {
      continue;
    }
    if (typeof value === 'string') {
      appendText(builder, name, value);
    } else {
      [value].flat().forEach(child => appendContent(builder.ele(name), child));
    }
  }
}

/** `namespaces` maps `xmlns` and `xmlns:<prefix>` to their URIs. */
export function serializeXml(
  rootName: string,
  namespaces: Record<string, string>,
  content: XmlElement,
): string {
  const root = create({ version: '1.0', encoding: 'UTF-8' }).ele(rootName, namespaces);
  appendContent(root, content);
  return root.end({ prettyPrint: true });
}
