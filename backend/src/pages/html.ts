class Markup {
  constructor(readonly source: string) {}
}
export type { Markup };

type Part = Markup | string | false | undefined;

const toSource = (part: Part) =>
  part instanceof Markup
    ? part.source
    : (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A template in which every value is escaped, unless it is itself such a template. */
export const markup = (literals: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: literals }, ...parts.map(toSource)));
