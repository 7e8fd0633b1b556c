import type { accounting as english } from '../en/accounting';

export const accounting: typeof english = {
  title: 'Boekhouding',
  period: {
    title: 'Periode',
    month: 'Maand',
    quarter: 'Kwartaal',
    year: 'Jaar',
    custom: 'Anders',
    quarterOfYear: '{{quarter}}e kwartaal {{year}}',
    from: 'Van',
    to: 'Tot en met',
    previous: 'Vorige periode',
    next: 'Volgende periode',
  },
  revenue: 'Gefactureerd, exclusief btw',
  vat: 'Berekende btw',
  received: 'Ontvangen',
  invoiceCount_one: '{{count}} factuur',
  invoiceCount_other: '{{count}} facturen',
  paymentCount_one: '{{count}} betaling',
  paymentCount_other: '{{count}} betalingen',
  empty: 'Geen facturen of betalingen in deze periode. Kies een andere periode om te exporteren.',
  journal: {
    title: 'Journaal',
    link: 'Boekhoudkoppeling',
    description: 'Facturen en betalingen als CSV-bestand voor je boekhoudpakket.',
    export: 'Journaal exporteren',
    fileName: 'journaal-{{from}}-{{to}}.csv',
  },
  archive: {
    title: 'Factuurbestanden',
    description:
      'Eén ZIP-bestand met de pdf van elke factuur, en voor bedrijven ook de e-factuur (UBL).',
    export: 'Facturen exporteren',
    fileName: 'facturen-{{from}}-{{to}}.zip',
  },
  ledger: {
    title: 'Grootboekrekeningen',
    description: 'Stem ze af op je boekhouding',
    introduction:
      'Het journaal boekt op deze rekeningen. Je boekhouder weet welke nummers jouw pakket gebruikt.',
    sales: 'Verkoop',
    payments: 'Betalingen',
    save: 'Rekeningen opslaan',
    accounts: {
      receivables: 'Debiteuren',
      revenue: 'Omzet',
      revenueReverseCharge: 'Omzet, btw verlegd',
      vatPayable: 'Af te dragen btw',
      bank: 'Bank',
      cash: 'Kas',
      card: 'Pinbetalingen',
      gAccount: 'G-rekening',
      withholding: 'Ingehouden door de klant (België)',
      creditBalance: 'Verrekende tegoeden',
    },
  },
  ubl: {
    export: 'UBL exporteren',
    peppolNotice:
      'De Belgische wet verwacht bezorging via je Peppol-aanbieder. Het UBL-bestand daarvoor gaat mee met de e-mail.',
  },
};
