import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Assignment } from '../../../services/api';
import { AppText } from '../../../shared/components';

/** A line for each channel on which the customer's message failed, such as "SMS failed". */
export function FailedChannelsText({ assignment }: { assignment: Assignment }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {assignment.failedChannels?.map(channel => (
        <AppText key={channel} variant="badge" color="danger">
          {t(`planning.failed.${channel}`)}
        </AppText>
      ))}
    </>
  );
}
