import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row } from '../../../shared/components';
import { radius, sizes, tones } from '../../../theme';

interface Props {
  number: number;
  name: string;
  /** Shown in full, because the user checks them against the file. */
  lines: string[];
  isRejected?: boolean;
}

/** One spreadsheet row. Unlike a Tile, its marker widens for a five-digit row number. */
export function SheetRow({ number, name, lines, isRejected }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = isRejected ? 'danger' : 'neutral';
  return (
    <Row accessible padding="md" testID={isRejected ? 'rejected-row' : undefined}>
      <Column
        align="center"
        padding="xs"
        style={[styles.marker, { backgroundColor: tones[tone].fill }]}
      >
        <AppText variant="strong" tone={tone}>
          {number}
        </AppText>
      </Column>
      <Column stretch>
        <AppText variant="strong">{name || t('imports.rowNumber', { row: number })}</AppText>
        {lines.map((line, index) => (
          <AppText key={index} variant="caption" color="textSecondary">
            {line}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

export function HiddenRowCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column padding="md">
      <AppText variant="caption" color="textSecondary">
        {t('imports.moreRows', { count })}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
