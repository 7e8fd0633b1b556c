import type { ListRelationsApiArg, Relation, RelationStatus } from '../../services/api';

const STATUS_PREDICATES: Record<RelationStatus, (relation: Relation) => boolean> = {
  active: relation => relation.active,
  inactive: relation => !relation.active,
  nothingPlanned: relation => relation.nothingPlanned,
  paymentOverdue: relation => relation.overdueCents > 0,
};

/** Keeps only unaccented letters and digits, so that spacing and punctuation do not matter. */
function foldText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/ı/g, 'i')
    .replace(/ł/g, 'l')
    .replace(/[\u0300-\u036f\s().'’/-]/g, '');
}

function matchesSearch(relation: Relation, search: string): boolean {
  const { name, contactPerson, street, postcode, city, phone } = relation;
  const nationalPhone = phone?.replace(/^\+3[12]/, '0');
  const text = foldText([name, contactPerson, street, postcode, city, phone, nationalPhone].join());
  // A number stays with the word before it, as a house number or the rest of a phone number.
  return search.split(/\s+(?=\D)/).every(term => text.includes(foldText(term)));
}

/** The offline counterpart of GET /relations. */
export function filterRelations(
  relations: Relation[],
  { search = '', kind, status = 'active', parentClientId }: ListRelationsApiArg,
): Relation[] {
  return relations
    .filter(
      relation =>
        STATUS_PREDICATES[status](relation) &&
        (!kind || relation.kind === kind) &&
        (!parentClientId || relation.parentClientId === parentClientId) &&
        matchesSearch(relation, search),
    )
    .sort((a, b) => a.name.localeCompare(b.name));
}
