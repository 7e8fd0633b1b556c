import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Relation, RelationKind } from '../../../services/api';
import { BottomSheet, Button, EmptyState, SearchField } from '../../../shared/components';
import { DiscardDialog } from '../../../shared/forms';
import { sizes } from '../../../theme';
import { NewRelationForm } from './NewRelationForm';
import { RelationList } from './RelationList';

interface Props {
  title: string;
  /** Limits the list, and is the kind of a relation added inline. */
  kind?: RelationKind;
  onSelect(relation: Relation): void;
  onClose(): void;
}

/** A searchable list of relations that can also add one. Render it only while it is open. */
export function RelationPickerSheet({ title, kind, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const newKind = kind ?? 'customer';

  const closeForm = () => setIsAdding(false);
  const leaveForm = () => (isDirty ? setIsConfirmingDiscard(true) : closeForm());

  return (
    <BottomSheet
      isVisible
      isFullHeight
      title={isAdding ? t(`relations.picker.new.${newKind}`) : title}
      onClose={isAdding ? leaveForm : onClose}
    >
      {isAdding ? (
        <NewRelationForm
          kind={newKind}
          initialName={search.trim()}
          onSaved={onSelect}
          onBack={leaveForm}
          onDirtyChange={setIsDirty}
        />
      ) : (
        <>
          <SearchField placeholder={t('relations.search')} value={search} onChange={setSearch} />
          <Button
            variant="dashed"
            icon="account-plus-outline"
            label={t(`relations.picker.add.${newKind}`)}
            onPress={() => setIsAdding(true)}
          />
          <View style={styles.list}>
            <RelationList
              filter={{ search, kind }}
              onSelect={onSelect}
              emptyState={
                <EmptyState
                  icon="account-group-outline"
                  title={t(
                    kind === 'client' ? 'relations.picker.noClients' : 'relations.emptyTitle',
                  )}
                />
              }
            />
          </View>
        </>
      )}
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDiscard={closeForm}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The list brings its own gutter.
  list: { flex: 1, marginHorizontal: -sizes.gutter },
});
