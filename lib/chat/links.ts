import { find } from 'linkifyjs';

/** The text in order, with `href` on the parts that were typed as a full http(s) address. */
export function splitLinks(text: string) {
  const parts: { text: string; href?: string }[] = [];
  let from = 0;
  for (const { value, href, start, end } of find(text, 'url')) {
    if (!/^https?:\/\//i.test(value)) continue;
    // Phone keyboards capitalise the first letter, and Android matches schemes by case.
    const address = href.replace(/^https?/i, (scheme) => scheme.toLowerCase());
    parts.push({ text: text.slice(from, start) }, { text: text.slice(start, end), href: address });
    from = end;
  }
  return [...parts, { text: text.slice(from) }];
}
