/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly html: string;
}

type Content = Markup | string | number | false | null | undefined | readonly Content[];

function renderContent(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object')
    return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'html' in content ? content.html : content.map(renderContent).join('');
}

/** A template tag that escapes every value except Markup. Arrays are joined; false and null vanish. */
export function html(literals: TemplateStringsArray, ...values: Content[]): Markup {
  return {
    html: literals.map((literal, index) => literal + renderContent(values[index])).join(''),
  };
}
