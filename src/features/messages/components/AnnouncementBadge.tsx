import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnnouncementStatus } from '../../../services/api';
import { Badge } from '../../../shared/components';
import type { Tone } from '../../../theme';

export const STATUS_TONES: Record<AnnouncementStatus, Tone> = {
  queued: 'neutral',
  sent: 'info',
  failed: 'danger',
  skipped: 'warning',
  cancelled: 'neutral',
};

export function AnnouncementBadge({ status }: { status: AnnouncementStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={STATUS_TONES[status]} label={t(`messages.log.statuses.${status}`)} />;
}
