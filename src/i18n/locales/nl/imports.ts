import type { imports as english } from '../en/imports';

export const imports: typeof english = {
  title: 'Relaties importeren',
  detailTitle: 'Eerdere import',
  steps: {
    template: 'Sjabloon',
    file: 'Bestand',
    check: 'Controle',
    result: 'Resultaat',
  },
  template: {
    title: 'Je eigen lijst of ons sjabloon',
    message:
      'Gebruik een Excel- of CSV-bestand met de kolommen Naam, Straat, Postcode en Plaats. Met Prijs, Interval (weken) en Eerste datum erbij staat je hele jaar meteen gepland.',
  },
  export: {
    title: 'Exporteren',
    message: 'Alle relaties, objecten, orders en reeksen, in de kolommen van het sjabloon.',
  },
  download: {
    template: 'Sjabloon downloaden',
    export: 'Relaties exporteren',
    rejectedRows: 'Afgewezen rijen downloaden',
  },
  fileNames: {
    template: 'zeemplan-sjabloon',
    export: 'zeemplan-relaties',
    rejectedRows: 'zeemplan-afgewezen-rijen',
  },
  help: {
    title: 'Hulp nodig?',
    message: 'Stuur ons je lijst zoals hij is, dan helpen we je met importeren.',
    send: 'Naar de helpdesk sturen',
    confirmTitle: '{{name}} versturen?',
    confirmMessage:
      'De helpdesk ontvangt het bestand met de gegevens van je klanten en antwoordt per e-mail.',
    confirm: 'Versturen',
    sent: 'Verstuurd. De helpdesk antwoordt per e-mail.',
  },
  chooseFile: 'Bestand kiezen',
  chooseOtherFile: 'Ander bestand',
  checking: 'Controleren',
  encoding: {
    title: 'Nog één vraag',
    message:
      'Is dit bestand opgeslagen met Excel op Windows? Dan lezen we letters zoals é en ë op die manier. In de volgende stap kun je de namen controleren.',
    confirm: 'Ja, doorgaan',
  },
  columns: {
    name: 'Naam',
    street: 'Straat',
    postcode: 'Postcode',
    city: 'Plaats',
  },
  missingColumns_one:
    'De kolom {{columns}} ontbreekt. Voeg hem toe, of zet die naam boven de juiste kolom.',
  missingColumns_other:
    'De kolommen {{columns}} ontbreken. Voeg ze toe, of zet die namen boven de juiste kolommen.',
  unrecognizedColumns_one: 'Deze kolom is niet herkend en wordt overgeslagen: {{columns}}',
  unrecognizedColumns_other: 'Deze kolommen zijn niet herkend en worden overgeslagen: {{columns}}',
  notices: {
    ignoredSheet: 'Overgeslagen omdat de verplichte kolommen ontbreken: blad {{examples}}',
    dayFirst: 'Datums zoals {{examples}} lezen we als dag/maand/jaar.',
    noPrice: 'Orders zonder prijs krijgen € 0 ({{total}}×), zoals bij {{examples}}',
    noFirstDate:
      'Een interval zonder eerste datum wordt niet gepland ({{total}}×), zoals bij {{examples}}',
    pastDate:
      'Een datum in het verleden zonder interval wordt niet gepland ({{total}}×), zoals bij {{examples}}',
    unknownEmployee:
      'Het werk van onbekende medewerkers komt op jouw naam ({{total}}×): {{examples}}',
    newCategory: 'Nieuwe werksoorten ({{total}}): {{examples}}',
  },
  counts: {
    objects_one: '{{number}} object',
    objects_other: '{{number}} objecten',
    orders_one: '{{number}} order',
    orders_other: '{{number}} orders',
    visits_one: '{{number}} bezoek',
    visits_other: '{{number}} bezoeken',
  },
  vat: {
    question: 'Zijn de prijzen inclusief btw?',
    included: 'Ja, de btw zit erin',
    excluded: 'Nee, de btw komt erbij',
    required: 'Geef eerst aan of de prijzen inclusief btw zijn.',
  },
  rowCount_one: '{{count}} rij',
  rowCount_other: '{{count}} rijen',
  moreRows_one: 'En nog {{count}} rij',
  moreRows_other: 'En nog {{count}} rijen',
  rowNumber: 'Rij {{row}}',
  fromDate: 'vanaf {{date}}',
  readyToImport: 'In orde',
  ready: 'In orde',
  created: 'Aangemaakt',
  rejected: 'Afgewezen',
  rejectedRows: 'Afgewezen rijen',
  confirm_one: '{{count}} relatie importeren',
  confirm_other: '{{count}} relaties importeren',
  another: 'Nog een',
  viewRelations: 'Naar relaties',
  past: 'Eerdere imports',
  createdCount: '{{count}} aangemaakt',
  rejectedCount: '{{count}} afgewezen',
};
