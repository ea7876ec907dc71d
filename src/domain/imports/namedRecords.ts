import { compareStrings, groupBy } from '@/domain/arrays';
import { MAX_NAME_LENGTH } from '@/domain/forms/fields';
import { createOwnerDraft } from '@/domain/portfolio/ownerForm';
import { getOwnerIdOn, hasEverOwned, transferOwnership } from '@/domain/portfolio/ownership';
import { createPropertyDraft } from '@/domain/portfolio/propertyForm';
import { removeFormulaGuard } from '@/domain/reports/formulaGuard';
import type { Draft, Owner, StatementRow } from '@/lib/api/types';
import { normalizeName, truncateText } from './descriptions';
import { isCurrencyCompatible, toAssignment, UNASSIGNED } from './items';
import type { Assignment, ImportContext } from './types';

const DEFAULT_OWNER_NAME = 'Personal';

export function parseName(field: string): string {
  return truncateText(removeFormulaGuard(field), MAX_NAME_LENGTH);
}

function inferOwnerKind(name: string): Owner['kind'] {
  if (/\btrust\b/i.test(name)) return 'trust';
  return /\b(ltd|limited|pty|llc|inc|cc|company|holdings)\b/i.test(name) ? 'company' : 'person';
}

/** Finds the owners and properties that a file names, and drafts those that the account lacks. */
export class NamedRecords {
  readonly newOwners: Draft<'owners'>[] = [];
  readonly newProperties: Draft<'properties'>[] = [];
  private readonly ownerIdsByName: Map<string, string>;
  private readonly propertiesByName: Map<string, Draft<'properties'>[]>;

  constructor(private readonly context: ImportContext) {
    this.ownerIdsByName = new Map(context.owners.map(({ id, name }) => [normalizeName(name), id]));
    this.propertiesByName = groupBy(context.properties, ({ name }) => normalizeName(name));
  }

  /** For an empty field, returns the only active owner's id, or '' if there are several. */
  resolveOwnerId(field: string): string {
    const activeOwners = this.context.owners.filter(({ archived }) => !archived);
    if (field === '' && activeOwners.length > 0)
      return activeOwners.length === 1 ? activeOwners[0].id : '';

    const name = parseName(field) || DEFAULT_OWNER_NAME;
    return this.ownerIdsByName.get(normalizeName(name)) ?? this.addOwner(name);
  }

  /** Reads the rows oldest first, so a new property's change of owner becomes a transfer. */
  resolveAssignments(rows: readonly StatementRow[]): Map<StatementRow, Assignment> {
    const namedRows = rows
      .filter(({ propertyName, ownerName }) => propertyName !== '' || ownerName !== '')
      .sort((left, right) => compareStrings(left.date, right.date));
    return new Map(namedRows.map((row) => [row, this.resolveAssignment(row)]));
  }

  private resolveAssignment(row: StatementRow): Assignment {
    const ownerId = this.resolveOwnerId(row.ownerName);
    if (row.propertyName === '') return { propertyId: null, ownerId };

    const name = parseName(row.propertyName);
    const candidates = this.listProperties(name).filter((each) => isCurrencyCompatible(row, each));
    const property =
      candidates.find((each) => getOwnerIdOn(each, row.date) === ownerId) ?? candidates.at(0);
    if (!property) return ownerId ? toAssignment(this.addProperty(name, ownerId, row)) : UNASSIGNED;

    if (row.ownerName && !hasEverOwned(property, ownerId) && this.newProperties.includes(property))
      Object.assign(property, transferOwnership(property, ownerId, row.date));
    return toAssignment(property);
  }

  private listProperties(name: string): Draft<'properties'>[] {
    return this.propertiesByName.get(normalizeName(name)) ?? [];
  }

  private addOwner(name: string): string {
    const { generateId, nowMs } = this.context;
    const owner = { ...createOwnerDraft(generateId(), nowMs), name, kind: inferOwnerKind(name) };
    this.newOwners.push(owner);
    this.ownerIdsByName.set(normalizeName(name), owner.id);
    return owner.id;
  }

  private addProperty(name: string, ownerId: string, row: StatementRow): Draft<'properties'> {
    const currency = row.currency ?? this.context.profile.currency;
    const property = { ...createPropertyDraft(this.context.generateId(), currency), name, ownerId };
    this.newProperties.push(property);
    this.propertiesByName.set(normalizeName(name), [...this.listProperties(name), property]);
    return property;
  }
}
