export const worklist = {
  toDo: 'To do',
  done: 'Done',
  remaining: 'Remaining',
  doneAt: 'Done at {{time}}',
  emptyTitle: 'No work planned',
  emptyMessage: 'New assignments appear here by themselves.',
};
