import { isHeld } from '@/domain/portfolio/figures';
import type { Transaction, TransactionKind } from '@/lib/api/types';
import { findNamedPlatform, listKeywords } from './descriptions';
import { getItemKind, isCurrencyCompatible, toAssignment } from './items';
import type { Assignment, ImportContext, TransactionItem } from './types';

const MAX_EXAMPLE_COUNT = 3000;

// Used for a party that has no earlier transaction. The first match applies.
const CATEGORY_PATTERNS: Record<TransactionKind, [category: string, pattern: RegExp][]> = {
  income: [['rent', /\b(rent|rental|huur|miete)\b(?!.*\bdeposit\b)/i]],
  expense: [
    ['bank_charges', /\b(account|bank|monthly|overdraft) (fee|charge)s?\b/i],
    ['levies', /\b(levy|levies|body corp(orate)?|strata|hoa)\b/i],
    ['rates', /\b(rates|council tax|property tax)\b/i],
    ['insurance', /\b(buildings?|landlords?|home ?owners?) insurance\b/i],
    ['utilities', /\b(electricity|water)\b/i],
    ['cleaning', /\bclean(ing|ers?)\b/i],
    ['repairs', /\b(plumb(ing|ers?)|hardware|electrician|repairs?)\b/i],
  ],
};

function listPhrases(kind: TransactionKind, keywords: string[]): string[] {
  return keywords.slice(1).map((word, index) => `${kind} ${keywords[index]} ${word}`);
}

function listExamples({ transactionsByMonth }: ImportContext): Transaction[] {
  const examples: Transaction[] = [];
  for (const transactions of transactionsByMonth.values()) {
    for (const transaction of transactions) {
      const { note, source } = transaction;
      if (note && source !== 'auto_monthly' && source !== 'booking') examples.push(transaction);
      if (examples.length === MAX_EXAMPLE_COUNT) return examples;
    }
  }
  return examples;
}

/** Finds the member's latest transaction with the party that a description names. */
class ExampleIndex {
  private readonly examplesByKeywords = new Map<string, Transaction>();
  /** null marks a two-word phrase that several properties or categories share. */
  private readonly examplesByPhrase = new Map<string, Transaction | null>();

  constructor(examples: readonly Transaction[]) {
    for (const example of examples) this.addExample(example);
  }

  findExample(kind: TransactionKind, keywords: string[]): Transaction | undefined {
    return (
      this.examplesByKeywords.get(`${kind} ${keywords.join(' ')}`) ??
      listPhrases(kind, keywords)
        .flatMap((phrase) => this.examplesByPhrase.get(phrase) ?? [])
        // "Unit 4 rent" says nothing of "Unit 5 rent", although they share other words.
        .find(({ note }) => joinNumbers(listKeywords(note)) === joinNumbers(keywords))
    );
  }

  private addExample(example: Transaction): void {
    const keywords = listKeywords(example.note);
    const key = `${example.kind} ${keywords.join(' ')}`;
    if (keywords.length === 0 || this.examplesByKeywords.has(key)) return;
    this.examplesByKeywords.set(key, example);
    for (const phrase of listPhrases(example.kind, keywords)) {
      const other = this.examplesByPhrase.get(phrase);
      if (other === undefined) this.examplesByPhrase.set(phrase, example);
      else if (other?.category !== example.category || other.propertyId !== example.propertyId)
        this.examplesByPhrase.set(phrase, null);
    }
  }
}

function joinNumbers(keywords: string[]): string {
  return keywords.filter((word) => /\d/.test(word)).join();
}

function inferCategory(kind: TransactionKind, description: string): string {
  if (kind === 'income' && findNamedPlatform(description)) return 'short_stay';
  return CATEGORY_PATTERNS[kind].find(([, pattern]) => pattern.test(description))?.[0] ?? '';
}

/** Fills in the assignment and the category of each item that lacks one. */
export function suggestDetails(
  items: readonly TransactionItem[],
  context: ImportContext,
): TransactionItem[] {
  const index = new ExampleIndex(listExamples(context));
  const heldProperties = context.properties.filter(isHeld);
  const propertyPhrases = context.properties
    .map((property) => ({ property, phrase: ` ${listKeywords(property.name).join(' ')} ` }))
    .filter(({ phrase }) => phrase.trim() !== '')
    .sort((left, right) => right.phrase.length - left.phrase.length);

  function suggestAssignment(item: TransactionItem, example: Transaction | undefined): Assignment {
    const text = ` ${item.partyKey} `;
    const namedProperty = propertyPhrases.find(({ phrase }) => text.includes(phrase))?.property;
    if (!namedProperty && example && (item.currency ?? example.currency) === example.currency)
      return { propertyId: example.propertyId, ownerId: example.ownerId };
    const property = namedProperty ?? (heldProperties.length === 1 ? heldProperties[0] : undefined);
    return toAssignment(property && isCurrencyCompatible(item, property) ? property : undefined);
  }

  return items.map((item) => {
    const kind = getItemKind(item);
    const example = index.findExample(kind, item.partyKey.split(' '));
    return {
      ...item,
      ...(item.ownerId === '' && suggestAssignment(item, example)),
      category: item.category || (example?.category ?? inferCategory(kind, item.title)),
    };
  });
}
