import { fonts } from '../src/theme';

async function loadFont(family: string, url: string): Promise<void> {
  document.fonts.add(await new FontFace(family, `url(${url})`).load());
}

/** Registers the fonts that the phone builds ship as assets. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    ...Object.values(fonts).map(family =>
      loadFont(family, require(`../src/assets/fonts/${family}.ttf`)),
    ),
    loadFont(
      'MaterialDesignIcons',
      require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
    ),
  ]);
}
