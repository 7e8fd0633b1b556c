import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportJob } from '../../../services/api';
import { AppText, Column, Row } from '../../../shared/components';
import { formatInteger } from '../../../shared/utils/money';
import { radius, tones, type Tone } from '../../../theme';

export function CountTiles({ job }: { job: ImportJob }): ReactElement {
  const { t } = useTranslation();
  const isPreview = job.id === null;
  return (
    <Row align="stretch">
      <CountTile
        count={job.created}
        tone="success"
        label={t(isPreview ? 'imports.readyToImport' : 'imports.created')}
      />
      <CountTile count={job.rejected} tone="danger" label={t('imports.rejected')} />
    </Row>
  );
}

function CountTile({
  count,
  tone,
  label,
}: {
  count: number;
  tone: Tone;
  label: string;
}): ReactElement {
  const shownTone = count > 0 ? tone : 'neutral';
  const { fill, border } = tones[shownTone];
  return (
    <Column
      accessible
      stretch
      padding="md"
      style={[styles.tile, { backgroundColor: fill, borderColor: border }]}
    >
      <AppText variant="title" tone={shownTone}>
        {formatInteger(count)}
      </AppText>
      <AppText variant="label" tone={shownTone}>
        {label}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { borderWidth: 1, borderRadius: radius.card },
});
