import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useListAnnouncementPagesInfiniteQuery,
  type Announcement,
  type AnnouncementStatus,
} from '../../../services/api';
import {
  Button,
  EmptyState,
  FilterPills,
  QueryList,
  Screen,
  ScreenHeader,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { spacing } from '../../../theme';
import { AnnouncementCard } from '../components/AnnouncementCard';
import { AnnouncementSheet } from '../components/AnnouncementSheet';

const FILTER_STATUSES = ['failed', 'skipped', 'sent', 'queued'] as const;
const QUEUED_POLLING_INTERVAL_MS = 3000;

export function MessageLogScreen({ route, navigation }: ScreenProps<'MessageLog'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<AnnouncementStatus>();
  const [openAnnouncement, setOpenAnnouncement] = useState<Announcement | null>(null);
  const [pollingInterval, setPollingInterval] = useState(0);
  const query = useListAnnouncementPagesInfiniteQuery(
    { ...route.params, status },
    { pollingInterval, skipPollingIfUnfocused: true },
  );
  const announcements = query.currentData?.pages.flatMap(page => page.items) ?? [];

  // A queued message is about to get its result.
  const hasQueuedMessage = announcements.some(announcement => announcement.status === 'queued');
  useEffect(
    () => setPollingInterval(hasQueuedMessage ? QUEUED_POLLING_INTERVAL_MS : 0),
    [hasQueuedMessage],
  );

  const isScoped = route.params?.relationId ?? route.params?.assignmentId;
  return (
    <Screen>
      <ScreenHeader
        title={t('messages.log.title')}
        subtitle={isScoped && query.data?.pages[0].items[0]?.relationName}
        leading="back"
      >
        <FilterPills
          label={t('messages.log.status')}
          options={[
            { value: undefined, label: t('common.all') },
            ...FILTER_STATUSES.map(value => ({
              value,
              label: t(`messages.log.statuses.${value}`),
            })),
          ]}
          value={status}
          onChange={setStatus}
        />
      </ScreenHeader>
      <QueryList
        query={query}
        data={announcements}
        keyExtractor={announcement => announcement.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <AnnouncementCard announcement={item} onPress={() => setOpenAnnouncement(item)} />
          </View>
        )}
        emptyState={
          status ? (
            <EmptyState icon="filter-outline" title={t('messages.log.noResults')}>
              <Button
                variant="secondary"
                label={t('messages.log.showAll')}
                onPress={() => setStatus(undefined)}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="message-text-clock-outline"
              title={t('messages.log.emptyTitle')}
              message={t('messages.log.emptyMessage')}
            >
              <Button
                variant="secondary"
                label={t('messages.log.openSettings')}
                onPress={() => navigation.navigate('MessageSettings', undefined, { pop: true })}
              />
            </EmptyState>
          )
        }
      />
      {openAnnouncement && (
        <AnnouncementSheet
          announcement={openAnnouncement}
          onClose={() => setOpenAnnouncement(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
