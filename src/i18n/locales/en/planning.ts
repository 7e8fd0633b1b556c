export const planning = {
  title: 'Planning',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  planned: 'Planned',
  done: 'Done',
  value: 'Value',
  time: 'Time',
  emptyTitle: 'Nothing planned this week',
  emptyMessage: 'Plan a visit once and it repeats for a year.',
};
