// A cell starts at the start of a field, or after ";" where that is Excel's list separator.
// Text that already has apostrophes before the trigger gains one more, so the guard is reversible.
const UNGUARDED_START = /(^|;)(?='*[=+\-@\t\r])/g;
const GUARDED_START = /(^|;)'(?='*[=+\-@\t\r])/g;

/** Adds the apostrophe that keeps a spreadsheet from reading text as a formula. */
export function addFormulaGuard(text: string): string {
  return text.replace(UNGUARDED_START, "$1'");
}

export function removeFormulaGuard(field: string): string {
  return field.replace(GUARDED_START, '$1');
}
