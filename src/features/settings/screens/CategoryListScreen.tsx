import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCategoriesQuery } from '../../../services/api';
import {
  Button,
  CardSlice,
  EmptyState,
  IconButton,
  ListItem,
  QueryList,
  Screen,
  ScreenHeader,
  Tile,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routes';

export function CategoryListScreen({ navigation }: ScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const query = useListCategoriesQuery();
  const categories = query.currentData?.items ?? [];
  const addCategory = () => navigation.navigate('CategoryEditor', {});

  return (
    <Screen>
      <ScreenHeader
        title={t('settings.menu.Categories.title')}
        subtitle={t('settings.menu.Categories.description')}
        leading="back"
        actions={
          <IconButton icon="plus" label={t('settings.categories.add')} onPress={addCategory} />
        }
      />
      <QueryList
        query={query}
        data={categories}
        keyExtractor={category => category.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === categories.length - 1}>
            <ListItem
              leading={<Tile icon="tag-outline" />}
              title={item.name}
              subtitle={t('settings.categories.orderCount', { count: item.orderCount })}
              onPress={() => navigation.navigate('CategoryEditor', { categoryId: item.id })}
            />
          </CardSlice>
        )}
        emptyState={
          <EmptyState
            icon="tag-outline"
            title={t('settings.categories.emptyTitle')}
            message={t('settings.categories.emptyMessage')}
          >
            <Button label={t('settings.categories.add')} onPress={addCategory} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
