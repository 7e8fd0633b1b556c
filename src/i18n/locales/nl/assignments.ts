import type { assignments as english } from '../en/assignments';

export const assignments: typeof english = {
  new: 'Nieuwe opdracht',
  whereAndWhat: 'Waar en wat',
  when: 'Wanneer',
  who: 'Wie',
  relation: 'Relatie',
  object: 'Object',
  noOrders: 'Deze relatie heeft nog geen orders. Voeg er eerst een toe.',
  repeat: 'Herhaling',
  once: 'Eenmalig',
  weekly: 'Wekelijks',
  weekday: 'Weekdag',
  startDate: 'Startdatum',
  intervalWeeks: 'Om de … weken',
  employee: 'Medewerker',
  minutes: 'Minuten',
  note: 'Notitie',
  dates_one: '{{count}} datum: {{dates}}',
  dates_other: '{{count}} datums: {{dates}}',
  save_one: '{{count}} opdracht opslaan',
  save_other: '{{count}} opdrachten opslaan',
};
