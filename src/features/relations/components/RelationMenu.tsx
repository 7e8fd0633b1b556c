import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDeleteRelationMutation,
  useGetRelationSummaryQuery,
  type Relation,
} from '../../../services/api';
import { useIsOnline } from '../../../services/sync';
import { ActionSheet, ConfirmDialog, IconButton, useSnackbar } from '../../../shared/components';
import { useAction } from '../../../shared/hooks';
import { useRelationActivation } from '../hooks/useRelationActivation';
import { describeDeletion } from '../relationText';

export function RelationMenu({ relation }: { relation: Relation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runAction = useAction();
  const showSnackbar = useSnackbar();
  const { id: relationId, name, active } = relation;
  const [isOpen, setIsOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<'deactivate' | 'delete' | null>(null);
  const { currentData: summary } = useGetRelationSummaryQuery({ relationId });
  const [deleteRelation] = useDeleteRelationMutation();
  const setActive = useRelationActivation(relationId);

  function confirmDeactivation(): void {
    setConfirmation(null);
    setActive(false);
  }

  function confirmDeletion(): void {
    setConfirmation(null);
    runAction(async () => {
      await deleteRelation({ relationId }).unwrap();
      navigation.goBack();
      showSnackbar({ text: t('relations.removal.deleted', { name }) });
    });
  }

  return (
    <>
      <IconButton
        variant="onBrand"
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={name}
        onClose={() => setIsOpen(false)}
        actions={[
          active && {
            icon: 'calendar-plus',
            label: t('relations.plan'),
            onPress: () => navigation.navigate('AssignmentEditor', { relationId }),
          },
          {
            icon: 'file-document-plus-outline',
            label: t('relations.createInvoice'),
            onPress: () => navigation.navigate('InvoiceBuilder', { relationId }),
          },
          {
            icon: 'pencil-outline',
            label: t('relations.edit'),
            onPress: () => navigation.navigate('RelationEditor', { relationId }),
          },
          active
            ? {
                icon: 'account-off-outline',
                label: t('relations.removal.deactivate'),
                onPress: () => setConfirmation('deactivate'),
              }
            : {
                icon: 'account-check-outline',
                label: t('relations.removal.reactivate'),
                disabled: !isOnline,
                onPress: () => setActive(true),
              },
          (active || !summary?.hasInvoices) && {
            icon: 'trash-can-outline',
            label: t('relations.removal.delete'),
            isDestructive: true,
            disabled: !summary,
            onPress: () => setConfirmation(summary?.hasInvoices ? 'deactivate' : 'delete'),
          },
        ]}
      />
      <ConfirmDialog
        isVisible={confirmation === 'deactivate'}
        title={t('relations.removal.deactivateTitle', { name })}
        message={t(
          summary?.hasInvoices
            ? 'relations.removal.deactivateInvoicedMessage'
            : 'relations.removal.deactivateMessage',
        )}
        confirmLabel={t('relations.removal.deactivate')}
        requiresConnection
        onConfirm={confirmDeactivation}
        onCancel={() => setConfirmation(null)}
      />
      {summary && (
        <ConfirmDialog
          isVisible={confirmation === 'delete'}
          title={t('relations.removal.deleteTitle', { name })}
          message={describeDeletion(relation, summary)}
          confirmLabel={t('common.delete')}
          requiresConnection
          onConfirm={confirmDeletion}
          onCancel={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
