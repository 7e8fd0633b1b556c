import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../services/sync';
import { Button, Card, ListItem, Tile } from '../../../shared/components';

interface Props {
  name: string;
  subtitle?: string;
  onChange?(): void;
}

export function FileCard({ name, subtitle, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Card>
      <ListItem
        leading={<Tile tone="success" icon="file-excel-outline" />}
        title={name}
        subtitle={subtitle}
        trailing={
          onChange && (
            <Button
              variant="link"
              label={t('common.change')}
              disabled={!isOnline}
              onPress={onChange}
            />
          )
        }
      />
    </Card>
  );
}
