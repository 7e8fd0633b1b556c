import type { worklist as english } from '../en/worklist';

export const worklist: typeof english = {
  toDo: 'Te doen',
  done: 'Gedaan',
  remaining: 'Resterend',
  doneAt: 'Gedaan om {{time}}',
  emptyTitle: 'Geen werk gepland',
  emptyMessage: 'Nieuwe opdrachten verschijnen hier vanzelf.',
};
