import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, TitledSection } from '../../../shared/components';
import { FormSelectField, FormSwitchRow } from '../../../shared/forms';
import type { RelationForm } from '../hooks/useRelationForm';

const LEAD_DAY_COUNTS = Array.from({ length: 14 }, (_, index) => index + 1);

export function AnnouncementFields({ form: { control } }: { form: RelationForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledSection icon="bell-outline" title={t('relations.announcements')}>
      <FormSwitchRow control={control} name="announceEmail" label={t('relations.byEmail')} />
      <FormSwitchRow control={control} name="announceSms" label={t('relations.bySms')} />
      <Column padding="md">
        <FormSelectField
          control={control}
          name="leadDays"
          label={t('relations.leadTime')}
          options={[
            { value: null, label: t('relations.defaultLeadTime') },
            ...LEAD_DAY_COUNTS.map(count => ({
              value: count,
              label: t('relations.leadDays', { count }),
            })),
          ]}
        />
      </Column>
    </TitledSection>
  );
}
