export const imports = {
  title: 'Import relations',
  detailTitle: 'Past import',
  steps: {
    template: 'Template',
    file: 'File',
    check: 'Check',
    result: 'Result',
  },
  template: {
    title: 'Your list or our template',
    message:
      'Use an Excel or CSV file with the columns Name, Street, Postcode and City. Add Price, Interval (weeks) and First date, and your whole year is planned at once.',
  },
  export: {
    title: 'Export',
    message: 'All relations, objects, orders and series, in the columns of the template.',
  },
  download: {
    template: 'Download template',
    export: 'Export relations',
    rejectedRows: 'Download rejected rows',
  },
  fileNames: {
    template: 'zeemplan-template',
    export: 'zeemplan-relations',
    rejectedRows: 'zeemplan-rejected-rows',
  },
  help: {
    title: 'Need help?',
    message: 'Send us your list as it is, and we will help you import it.',
    send: 'Send file to support',
    confirmTitle: 'Send {{name}}?',
    confirmMessage:
      'Support receives the file with your customers’ details, and answers by e-mail.',
    confirm: 'Send',
    sent: 'Sent. Support answers by e-mail.',
  },
  chooseFile: 'Choose file',
  chooseOtherFile: 'Choose another file',
  checking: 'Checking',
  encoding: {
    title: 'One question',
    message:
      'Was this file saved with Excel on Windows? That decides how letters such as é and ë are read. You can check the names in the next step.',
    confirm: 'Yes, continue',
  },
  columns: {
    name: 'Name',
    street: 'Street',
    postcode: 'Postcode',
    city: 'City',
  },
  missingColumns_one:
    'The file has no column {{columns}}. Add it, or put that name above the right column.',
  missingColumns_other:
    'The file lacks the columns {{columns}}. Add them, or put those names above the right columns.',
  unrecognizedColumns_one: 'This column is not recognized and is left out: {{columns}}',
  unrecognizedColumns_other: 'These columns are not recognized and are left out: {{columns}}',
  notices: {
    ignoredSheet: 'Left out for lack of the required columns: sheet {{examples}}',
    dayFirst: 'Dates such as {{examples}} are read as day/month/year.',
    noPrice: 'Orders without a price get € 0 ({{total}}×), such as at {{examples}}',
    noFirstDate:
      'An interval without a first date is not planned ({{total}}×), such as at {{examples}}',
    pastDate:
      'A past date without an interval is not planned ({{total}}×), such as at {{examples}}',
    unknownEmployee:
      'The work of employees who are not known goes to you ({{total}}×): {{examples}}',
    newCategory: 'New work categories ({{total}}): {{examples}}',
  },
  counts: {
    objects_one: '{{number}} object',
    objects_other: '{{number}} objects',
    orders_one: '{{number}} order',
    orders_other: '{{number}} orders',
    visits_one: '{{number}} visit',
    visits_other: '{{number}} visits',
  },
  vat: {
    question: 'Do the prices include VAT?',
    included: 'Yes, VAT is included',
    excluded: 'No, VAT is added',
    required: 'First say whether the prices include VAT.',
  },
  rowCount_one: '{{count}} row',
  rowCount_other: '{{count}} rows',
  moreRows_one: 'And {{count}} more row',
  moreRows_other: 'And {{count}} more rows',
  rowNumber: 'Row {{row}}',
  fromDate: 'from {{date}}',
  readyToImport: 'Ready to import',
  ready: 'Ready',
  created: 'Created',
  rejected: 'Rejected',
  rejectedRows: 'Rejected rows',
  confirm_one: 'Import {{count}} relation',
  confirm_other: 'Import {{count}} relations',
  another: 'New import',
  viewRelations: 'View relations',
  past: 'Past imports',
  createdCount: '{{count}} created',
  rejectedCount: '{{count}} rejected',
};
