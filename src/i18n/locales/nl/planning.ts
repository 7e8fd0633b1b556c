import type { planning as english } from '../en/planning';

export const planning: typeof english = {
  title: 'Planning',
  previousWeek: 'Vorige week',
  nextWeek: 'Volgende week',
  planned: 'Gepland',
  done: 'Gedaan',
  value: 'Waarde',
  time: 'Tijd',
  emptyTitle: 'Deze week is niets gepland',
  emptyMessage: 'Plan een bezoek één keer en het herhaalt zich een jaar lang.',
};
