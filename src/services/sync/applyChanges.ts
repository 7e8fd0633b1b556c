import { groupItems } from '../../shared/utils/collections';
import type { Assignment } from '../api';
import type { Queue, QueuedChange } from './queueSlice';

function markUnperformed(assignment: Assignment, orderIds: string[]): Assignment {
  const lines = assignment.lines.map(line => ({
    ...line,
    performed: !orderIds.includes(line.orderId),
  }));
  return { ...assignment, lines };
}

/** Predicts what the server makes of a change, as far as the work list displays it. */
function applyChange(assignment: Assignment, { patch, createdAt }: QueuedChange): Assignment {
  const { unperformedOrderIds, ...fields } = patch;
  let changed: Assignment = { ...assignment, updatedAt: createdAt };
  if (patch.status) {
    const undoesDone = assignment.doneAt !== null && patch.status !== 'done';
    changed = undoesDone ? markUnperformed(changed, []) : changed;
    changed = { ...changed, doneAt: null, skipReason: null, onSitePaymentMethod: undefined };
  }
  changed = { ...changed, ...fields };
  return unperformedOrderIds ? markUnperformed(changed, unperformedOrderIds) : changed;
}

/** Returns the cached assignments with the queue's changes on top. Unchanged ones keep their identity. */
export function applyQueuedChanges(assignments: Assignment[], queue: Queue): Assignment[] {
  const changesById = groupItems(
    [...queue.accepted, ...queue.pending],
    change => change.assignmentId,
  );
  return assignments.map(assignment =>
    (changesById.get(assignment.id) ?? []).reduce(applyChange, assignment),
  );
}
