import type { Assignment, AssignmentLine } from '../../services/api';

export function isUnfinished({ status }: Pick<Assignment, 'status'>): boolean {
  return status === 'planned' || status === 'announced';
}

/** A skipped assignment is neither finished nor unfinished. */
export function isFinished({ status }: Pick<Assignment, 'status'>): boolean {
  return status === 'done' || status === 'invoiced';
}

export function isBillable({ performed, waived }: AssignmentLine): boolean {
  return performed && !waived;
}

export function isPriceIncludingVat({ amountCents, netCents }: AssignmentLine): boolean {
  return amountCents !== netCents;
}
