import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Announcement } from '../../../services/api';
import { AppText, Banner, BottomSheet, Button } from '../../../shared/components';
import { describeProblem } from '../describeProblem';
import { STATUS_TONES } from './AnnouncementBadge';
import { MessageBubble } from './MessageBubble';

interface Props {
  announcement: Announcement;
  onClose(): void;
}

/** The text of a logged message, or why there was none. */
export function AnnouncementSheet({ announcement, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { relationId, relationName, status, to, subject, body, error } = announcement;
  const problem = describeProblem(announcement);

  function editRelation(): void {
    onClose();
    navigation.navigate('RelationEditor', { relationId });
  }

  return (
    <BottomSheet
      isVisible
      title={relationName}
      subtitle={to ? t('messages.to', { to }) : undefined}
      onClose={onClose}
    >
      {problem && <Banner tone={STATUS_TONES[status]} icon="information-outline" text={problem} />}
      {body && <MessageBubble subject={subject} body={body} />}
      {status === 'failed' && (
        <AppText variant="caption" color="textSecondary" selectable>
          {t('messages.log.technicalDetail', { error })}
        </AppText>
      )}
      {(status === 'failed' || status === 'skipped') && (
        <Button variant="secondary" label={t('messages.log.editContact')} onPress={editRelation} />
      )}
    </BottomSheet>
  );
}
