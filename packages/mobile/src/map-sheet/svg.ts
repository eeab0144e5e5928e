/* A plain string is always text, and is escaped. Only `Markup` is written as it is. */

export interface Markup {
  readonly xml: string;
}

type Child = Markup | string | number | undefined | false;
export type Attributes = Readonly<Record<string, Child>>;

/** XML cannot hold these even when escaped: most control characters, and half a surrogate pair. */
const FORBIDDEN = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;
const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

function escaped(text: string): string {
  return text
    .replace(FORBIDDEN, "")
    .replace(/[&<>"]/g, (sign) => ENTITIES[sign as keyof typeof ENTITIES]);
}

/** Three places of a millimetre are finer than any printer. */
export function numbers(...values: number[]): string {
  return values.map((value) => Number(value.toFixed(3))).join(" ");
}

function xmlOf(child: Child): string {
  if (typeof child === "number") return numbers(child);
  if (typeof child === "string") return escaped(child);
  return child ? child.xml : "";
}

export function element(
  name: string,
  attributes: Attributes,
  children: readonly Child[] = [],
): Markup {
  let start = name;
  for (const [key, value] of Object.entries(attributes))
    if (value !== undefined) start += ` ${key}="${xmlOf(value)}"`;
  const content = children.map(xmlOf).join("");
  return { xml: content ? `<${start}>${content}</${name}>\n` : `<${start}/>\n` };
}

/** A group that Inkscape lists as a layer. */
export function layer(name: string, children: readonly Child[], attributes?: Attributes): Markup {
  const id = name.toLowerCase().replaceAll(" ", "-");
  const asLayer = { id, "inkscape:groupmode": "layer", "inkscape:label": name };
  return element("g", { ...asLayer, ...attributes }, children);
}

/** Draws `children` about the point `x`, `y`, `scale` times their size. */
export function placed(x: number, y: number, scale: number, children: readonly Child[]): Markup {
  const transform = `translate(${numbers(x, y)}) scale(${numbers(scale)})`;
  return element("g", { transform }, children);
}
