import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Relation } from '../../../services/api';
import { useProfile } from '../../../services/session';
import { ActionRow, Banner, Column, DetailRow, TitledSection } from '../../../shared/components';
import { useOpenLink } from '../../../shared/hooks';
import { joinDetails } from '../../../shared/utils/text';
import { formatCountry, formatPhone } from '../relationText';
import { NavigationRow } from './NavigationRow';

interface Props {
  relation: Relation;
}

export function ContactDetails({ relation }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const isAbroad = relation.country !== useProfile()?.country;
  const { street, postcode, city, country, contactPerson, phone, email } = relation;
  const addressLines = [
    street,
    `${postcode} ${city}`,
    ...(isAbroad ? [formatCountry(country)] : []),
  ];
  return (
    <TitledSection icon="card-account-details-outline" title={t(`relations.${relation.kind}`)}>
      <DetailRow label={t('relations.name')} value={relation.name} />
      <DetailRow label={t('relations.address')} value={addressLines.join('\n')} />
      {contactPerson && <DetailRow label={t('relations.contactPerson')} value={contactPerson} />}
      {phone && (
        <NavigationRow
          icon="phone-outline"
          opensOtherApp
          text={formatPhone(phone)}
          onPress={() => openLink(`tel:${phone}`)}
        />
      )}
      {email && (
        <NavigationRow
          icon="email-outline"
          opensOtherApp
          text={email}
          onPress={() => openLink(`mailto:${encodeURIComponent(email).replace('%40', '@')}`)}
        />
      )}
      <ActionRow
        icon="pencil-outline"
        label={t('relations.edit')}
        onPress={() => navigation.navigate('RelationEditor', { relationId: relation.id })}
      />
    </TitledSection>
  );
}

export function InvoicingDetails({ relation }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { parentClientId, parentClientName, vatNumber, cocNumber } = relation;
  return (
    <TitledSection icon="file-document-outline" title={t('relations.invoicing')}>
      {parentClientId && (
        <NavigationRow
          icon="domain"
          text={t('relations.billedTo', { name: parentClientName })}
          onPress={() =>
            navigation.dispatch(StackActions.push('RelationDetail', { relationId: parentClientId }))
          }
        />
      )}
      <DetailRow
        label={t('relations.payment')}
        value={t(relation.paysOnSite ? 'relations.onSite' : 'relations.byInvoice')}
      />
      {vatNumber && <DetailRow label={t('relations.vatNumber')} value={vatNumber} />}
      {cocNumber && <DetailRow label={t('relations.cocNumber')} value={cocNumber} />}
    </TitledSection>
  );
}

export function AnnouncementDetails({ relation }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { announceEmail, announceSms, leadDays } = relation;
  const channels = joinDetails(
    announceEmail && t('relations.email'),
    announceSms && t('relations.sms'),
  );
  const isUnreachable = !(announceEmail && relation.email) && !(announceSms && relation.phone);
  return (
    <TitledSection icon="bell-outline" title={t('relations.announcements')}>
      <DetailRow
        label={t('relations.channels')}
        value={channels || t('relations.noAnnouncements')}
      />
      {channels !== '' && (
        <DetailRow
          label={t('relations.leadTime')}
          value={
            leadDays ? t('relations.leadDays', { count: leadDays }) : t('relations.defaultLeadTime')
          }
        />
      )}
      {channels !== '' && isUnreachable && relation.nextVisitDate && (
        <Column padding="md">
          <Banner tone="warning" icon="bell-off-outline" text={t('relations.unreachable')} />
        </Column>
      )}
      <NavigationRow
        icon="message-text-outline"
        text={t('relations.sentMessages')}
        onPress={() => navigation.navigate('MessageLog', { relationId: relation.id })}
      />
    </TitledSection>
  );
}
