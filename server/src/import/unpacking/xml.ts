const escapes: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** A part's XML in one spelling: no comments, CDATA or prefixes, and of alternatives only the fallback. */
export function plainXml(bytes: Uint8Array) {
  // The format allows UTF-16, which starts with a byte order mark.
  const encoding = { 0xff: 'utf-16le', 0xfe: 'utf-16be' }[bytes[0] ?? 0];
  return new TextDecoder(encoding)
    .decode(bytes)
    .replace(/<!--.*?-->|<!\[CDATA\[(.*?)\]\]>/gs, (_, text?: string) =>
      (text ?? '').replace(/[&<>]/g, (sign) => escapes[sign] ?? sign),
    )
    .replace(/(<\/?)[\w.-]+:/g, '$1')
    .replace(/<Choice\b[^>]*(?<!\/)>.*?<\/Choice>/gs, '');
}

export interface XmlElement {
  attributes: string;
  content: string;
}

/** Gives a finder of the elements of this name, which must not nest. */
export function elementsNamed(name: string) {
  const pattern = new RegExp(`<${name}(\\s(?:[^>"']|"[^"]*"|'[^']*')*?)?(?:/>|>(.*?)</${name}\\s*>)`, 'gs');
  return function* (xml: string): Generator<XmlElement, undefined> {
    if (!xml.includes(`<${name}`)) return;
    for (const found of xml.matchAll(pattern)) yield { attributes: found[1] ?? '', content: found[2] ?? '' };
  };
}

/** Gives a reader of this attribute, whatever its prefix and quotes. The value stays escaped, for double quotes. */
export function attributeNamed(name: string) {
  const pattern = new RegExp(`[\\s:]${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
  return ({ attributes }: XmlElement) => {
    const found = pattern.exec(attributes);
    return found?.[1] ?? found?.[2]?.replaceAll('"', '&quot;');
  };
}

export const elements = (xml: string, name: string) => [...elementsNamed(name)(xml)];
export const contentOf = (xml: string, name: string) => elementsNamed(name)(xml).next().value?.content;
export const attribute = (element: XmlElement, name: string) => attributeNamed(name)(element);
