import type { ReactElement } from 'react';
import { AppText, Column, Row, Tile, type IconName } from '../../../../shared/components';

interface Props {
  icon: IconName;
  label: string;
  text: string;
}

/** A user's text, shown in full. */
export function NoteRow({ icon, label, text }: Props): ReactElement {
  return (
    <Row padding="md" align="flex-start">
      <Tile tone="warning" icon={icon} />
      <Column stretch>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
    </Row>
  );
}
