import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRetryAnnouncementMutation, type Announcement } from '../../../services/api';
import {
  AppText,
  Card,
  Column,
  Row,
  SendButton,
  Tile,
  Touchable,
  useSnackbar,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { formatDate, formatTime, getCompanyDate } from '../../../shared/utils/dates';
import { joinDetails } from '../../../shared/utils/text';
import { describeProblem } from '../describeProblem';
import { CHANNEL_ICONS } from '../templateFields';
import { AnnouncementBadge, STATUS_TONES } from './AnnouncementBadge';

interface Props {
  announcement: Announcement;
  onPress(): void;
}

export function AnnouncementCard({ announcement, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const [retryAnnouncement, { isLoading }] = useRetryAnnouncementMutation();
  const { id, kind, channel, status, date } = announcement;
  const instant = announcement.sentAt ?? announcement.createdAt;
  const problem = describeProblem(announcement);

  async function retryDelivery(): Promise<void> {
    await retryAnnouncement({ announcementId: id }).unwrap();
    showSnackbar({ text: t('messages.log.retryQueued') });
  }

  return (
    <Card>
      <Touchable onPress={() => onPress()}>
        <Row padding="md" align="flex-start">
          <Tile tone={STATUS_TONES[status]} icon={CHANNEL_ICONS[channel]} />
          <Column gap="xs" stretch>
            <AppText variant="strong">{announcement.relationName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {joinDetails(
                t(`messages.log.kinds.${kind}`, { date: formatDate(date, 'weekdayDayMonthShort') }),
                announcement.objectLabel,
              )}
            </AppText>
            <Row gap="xs" wrap>
              <AnnouncementBadge status={status} />
              <AppText variant="small" color="textSecondary">
                {joinDetails(
                  t(`messages.channels.${channel}`),
                  `${formatDate(getCompanyDate(instant), 'dayMonthShort')} ${formatTime(instant)}`,
                )}
              </AppText>
            </Row>
            {problem && (
              <AppText variant="caption" tone={STATUS_TONES[status]}>
                {problem}
              </AppText>
            )}
          </Column>
        </Row>
      </Touchable>
      {announcement.retryable && (
        <SendButton
          variant="link"
          icon="refresh"
          label={t('messages.log.retry')}
          isLoading={isLoading}
          onPress={() => runAction(retryDelivery)}
        />
      )}
    </Card>
  );
}
