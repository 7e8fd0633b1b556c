import type { AppPage } from './AppPage';

/** Ten customers, of which sheet rows 4 and 9 lack a postcode. */
export const CUSTOMER_LINES = [
  'Naam;Straat;Postcode;Plaats;Prijs;Interval (weken);Eerste datum',
  'Fam. Aalders;Havenstraat 3;8321 AA;Urk;18,50;4;2-2-2027',
  'Crêperie Het Baken;Wijk 1 12;8321 AB;Urk;25;2;3-2-2027',
  'Fam. Claes;Havenstraat 7;;Urk;18,50;4;2-2-2027',
  'Fam. Dekker;Havenstraat 9;8321 AA;Urk;22;8;2-2-2027',
  'Fam. Evers;Vuurtorenweg 1;8321 AC;Urk;20;4;4-2-2027',
  'Garage Flevo;Industrierondweg 14;8321 EA;Urk;65;4;5-2-2027',
  'Fam. Groen;Vuurtorenweg 5;8321 AC;Urk;20;4;4-2-2027',
  'Vishandel Hakvoort;Kade 2;;Urk;30;1;1-2-2027',
  'Fam. IJsselstein;Kade 8;8321 AD;Urk;19;4;1-2-2027',
  'Fam. Jongsma;Kade 10;8321 AD;Urk;19;4;1-2-2027',
];

export async function chooseFile(
  app: AppPage,
  buttonLabel: string,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonLabel);
  await (await fileChooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}
