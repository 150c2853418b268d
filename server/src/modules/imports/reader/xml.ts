import { decode, Parser } from 'saxen';

/** Names are without their namespace prefix. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  text: string;
  children: XmlElement[];
}

export class MalformedXml extends Error {
  constructor(readonly line: number) {
    super(`Malformed XML on line ${line}`);
  }
}

const NO_ATTRIBUTES = {};

export const localNameOf = (name: string): string => name.slice(name.indexOf(':') + 1);

const readAttributes = (written: XmlElement['attributes']): XmlElement['attributes'] =>
  Object.fromEntries(
    Object.entries(written).map(([name, value = '']) => [localNameOf(name), decode(value)]),
  );

/** The document, whose child is the root element. Only the named elements get their attributes. */
export const parseXml = (text: string, withAttributes: readonly string[]): XmlElement => {
  const document: XmlElement = { name: '', attributes: NO_ATTRIBUTES, text: '', children: [] };
  const parents: XmlElement[] = [];
  let open = document;
  new Parser()
    .on('openTag', (written, attributesOf) => {
      const name = localNameOf(written);
      const attributes = withAttributes.includes(name)
        ? readAttributes(attributesOf())
        : NO_ATTRIBUTES;
      const element = { name, attributes, text: '', children: [] };
      open.children.push(element);
      parents.push(open);
      open = element;
    })
    .on('closeTag', () => (open = parents.pop() ?? document))
    .on('text', escaped => (open.text += decode(escaped)))
    .on('cdata', plain => (open.text += plain))
    .on('error', (_, context) => {
      throw new MalformedXml(context().line + 1);
    })
    .parse(text);
  return document;
};

export const childrenOf = (parent: XmlElement | undefined, name: string): XmlElement[] =>
  parent?.children.filter(child => child.name === name) ?? [];

/** The first element at a path such as `dest/enderDest/xLgr`. */
export const elementAt = (root: XmlElement, path: string): XmlElement | undefined => {
  let element: XmlElement | undefined = root;
  for (const name of path.split('/'))
    element = element?.children.find(child => child.name === name);
  return element;
};

/** The elements of this name at any depth, in the document's order, except inside a `closed` one. */
export const findAll = (root: XmlElement, name: string, closed = name): XmlElement[] => {
  const found: XmlElement[] = [];
  const waiting = root.children.toReversed();
  for (let element = waiting.pop(); element; element = waiting.pop()) {
    if (element.name === name) found.push(element);
    else if (element.name !== closed)
      element.children.toReversed().forEach(child => waiting.push(child));
  }
  return found;
};
