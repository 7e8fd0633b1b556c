import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Relation, RelationKind } from '../../../services/api';
import { Button, FieldScrollView, Row, SendButton } from '../../../shared/components';
import { FailureBanner } from '../../../shared/forms';
import { spacing } from '../../../theme';
import { useRelationForm } from '../hooks/useRelationForm';
import { AddressFields } from './AddressFields';
import { ContactFields } from './ContactFields';
import { DirectPriceFields } from './DirectPriceFields';

interface Props {
  kind: RelationKind;
  initialName: string;
  onSaved(relation: Relation): void;
  onBack(): void;
  onDirtyChange(isDirty: boolean): void;
}

/** The short form with which RelationPickerSheet adds a relation inline. */
export function NewRelationForm({
  kind,
  initialName,
  onSaved,
  onBack,
  onDirtyChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const form = useRelationForm({ initialValues: { kind, name: initialName }, onSaved });
  const { hasUnsavedChanges } = form;
  useEffect(() => onDirtyChange(hasUnsavedChanges), [hasUnsavedChanges, onDirtyChange]);

  return (
    <>
      <FieldScrollView contentContainerStyle={styles.fields}>
        <AddressFields form={form} />
        {kind === 'customer' && <DirectPriceFields control={form.control} />}
        <ContactFields form={form} />
      </FieldScrollView>
      <FailureBanner error={form.failure} />
      <Row>
        <Button variant="secondary" label={t('common.back')} onPress={onBack} />
        <SendButton
          label={t(`relations.picker.save.${kind}`)}
          isLoading={form.isSaving}
          onPress={form.submit}
          stretch
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The padding leaves room for the focus ring of the inputs.
  fields: { gap: spacing.md, padding: spacing.xxs },
});
