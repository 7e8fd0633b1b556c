import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiFailure, type RecurrenceRule, type SeriesPreview } from '../../../../services/api';
import {
  Banner,
  BottomSheet,
  Button,
  Card,
  Column,
  DetailRow,
  ListItem,
  Tile,
} from '../../../../shared/components';
import { FailureBanner } from '../../../../shared/forms';
import { groupItems } from '../../../../shared/utils/collections';
import { formatDate, getToday, type IsoDate } from '../../../../shared/utils/dates';
import { describeRecurrence } from '../../../../shared/utils/recurrence';
import { capitalizeText } from '../../../../shared/utils/text';

const INLINE_DATE_COUNT = 3;

/** The rule in words, its first dates, and what the user should know before saving. */
export function DatePreview({
  rule,
  preview,
}: {
  rule: RecurrenceRule;
  preview: SeriesPreview;
}): ReactElement {
  const { t } = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const { dates, retainedCount, deferredWeek53Date } = preview;
  const today = getToday();
  const pastCount = dates.filter(date => date < today).length;
  const firstDates = dates
    .slice(0, INLINE_DATE_COUNT)
    .map(date => formatDate(date, 'dayMonthShort'));
  const notices = [
    deferredWeek53Date &&
      t('assignments.week53Deferred', { date: formatDate(deferredWeek53Date, 'dayMonthYear') }),
    pastCount > 0 && t('assignments.pastDates', { count: pastCount }),
    retainedCount > 0 && t('assignments.retained', { count: retainedCount }),
  ].filter(notice => typeof notice === 'string');

  return (
    <>
      <ListItem
        leading={<Tile icon="calendar-check-outline" tone={dates.length ? 'info' : 'warning'} />}
        title={describeRecurrence(rule)}
        subtitle={
          dates.length === 0
            ? t('assignments.noDates')
            : t('assignments.dates', {
                count: dates.length,
                dates: firstDates.join(', ') + (dates.length > INLINE_DATE_COUNT ? ', …' : ''),
              })
        }
        onPress={dates.length > 1 ? () => setIsListOpen(true) : undefined}
      />
      {notices.length > 0 && (
        <Column gap="sm" padding="md">
          {notices.map(notice => (
            <Banner key={notice} tone="warning" icon="information-outline" text={notice} />
          ))}
        </Column>
      )}
      {isListOpen && <DateListSheet dates={dates} onClose={() => setIsListOpen(false)} />}
    </>
  );
}

export function PreviewFailure({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column padding="md">
      {toApiFailure(error).kind === 'refused' ? (
        <FailureBanner error={error} />
      ) : (
        <Banner tone="neutral" icon="cloud-off-outline" text={t('assignments.previewFailed')} />
      )}
    </Column>
  );
}

function DateListSheet({ dates, onClose }: { dates: IsoDate[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const datesByMonth = groupItems(dates, date => capitalizeText(formatDate(date, 'monthYear')));
  return (
    <BottomSheet isVisible title={t('assignments.allDates')} onClose={onClose}>
      <Card>
        {Array.from(datesByMonth, ([month, monthDates]) => (
          <DetailRow
            key={month}
            label={month}
            value={monthDates.map(date => formatDate(date, 'weekdayDayShort')).join(', ')}
          />
        ))}
      </Card>
      <Button variant="secondary" label={t('common.close')} onPress={onClose} />
    </BottomSheet>
  );
}
