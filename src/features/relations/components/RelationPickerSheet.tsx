import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Relation, RelationKind } from '../../../services/api';
import { BottomSheet, EmptyState, SearchField } from '../../../shared/components';
import { sizes } from '../../../theme';
import { RelationList } from './RelationList';

interface Props {
  title: string;
  kind?: RelationKind;
  onSelect(relation: Relation): void;
  onClose(): void;
}

/** A searchable list of relations. Render it only while it is open. */
export function RelationPickerSheet({ title, kind, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <BottomSheet isVisible isFullHeight title={title} onClose={onClose}>
      <SearchField placeholder={t('relations.search')} value={search} onChange={setSearch} />
      <View style={styles.list}>
        <RelationList
          search={search}
          kind={kind}
          onSelect={onSelect}
          emptyState={<EmptyState icon="account-group-outline" title={t('relations.emptyTitle')} />}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The list brings its own gutter.
  list: { flex: 1, marginHorizontal: -sizes.gutter },
});
