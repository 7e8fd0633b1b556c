import type { statistics as english } from '../en/statistics';

export const statistics: typeof english = {
  title: 'Statistieken',
  period: 'Periode',
  previous: { day: 'Vorige dag', week: 'Vorige week', month: 'Vorige maand', year: 'Vorig jaar' },
  next: {
    day: 'Volgende dag',
    week: 'Volgende week',
    month: 'Volgende maand',
    year: 'Volgend jaar',
  },
  open: { day: 'Bekijk deze dag', month: 'Bekijk deze maand' },
  series: {
    realizedCents: 'Gerealiseerd',
    expectedCents: 'Verwacht',
    lastYearRealizedCents: 'Vorig jaar',
  },
  excludingVat: 'Exclusief btw',
  chart: 'Omzet in de tijd, in euro’s',
  turnoverLabel: '{{name}}: gerealiseerd {{realized}}, verwacht {{expected}}',
  byWorkDate: 'Tellen op werkdatum',
  basisHints: { invoiceDate: 'Nu op factuurdatum', workDate: 'Nu op de dag van het werk' },
  breakdown: 'Uitsplitsing',
  breakdowns: { relations: 'Relaties', categories: 'Werksoorten', hours: 'Uren' },
  perCategory: 'Per werksoort',
  otherCategory: 'Overig',
  otherRelations_one: '{{number}} andere relatie',
  otherRelations_other: '{{number}} andere relaties',
  showMore: 'Meer relaties tonen',
  relationOnly: 'Alleen deze relatie',
  showAllRelations: 'Alle relaties tonen',
  hours: {
    total: 'Gepland',
    ofCapacity: '({{planned}} van {{capacity}})',
    noCapacity: '· geen capaciteit',
  },
  emptyTitle: 'Geen omzet in deze periode',
  emptyMessage:
    'Hier verschijnen gepland werk en verstuurde facturen. Kies een andere periode of plan werk in.',
};
