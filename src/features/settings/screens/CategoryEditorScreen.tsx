import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useCreateCategoryMutation,
  useDeleteCategoryMutation,
  useListCategoriesQuery,
  useRenameCategoryMutation,
  type Category,
} from '../../../services/api';
import {
  Card,
  Column,
  ConfirmDialog,
  PlaceholderScreen,
  SendButton,
} from '../../../shared/components';
import { FormScreen, FormTextField, requiredText, useApiForm } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { useCloseWithMessage } from '../hooks/useCloseWithMessage';

const schema = z.object({ name: requiredText });

export function CategoryEditorScreen({ route }: ScreenProps<'CategoryEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useListCategoriesQuery();
  if (!query.currentData) {
    return <PlaceholderScreen title={t('settings.categories.edit')} query={query} />;
  }
  return (
    <CategoryEditor
      category={query.currentData.items.find(({ id }) => id === route.params.categoryId)}
    />
  );
}

function CategoryEditor({ category }: { category?: Category }): ReactElement {
  const { t } = useTranslation();
  const closeWithMessage = useCloseWithMessage();
  const [createCategory] = useCreateCategoryMutation();
  const [renameCategory] = useRenameCategoryMutation();
  const form = useApiForm({
    schema,
    defaultValues: { name: category?.name ?? '' },
    save: categoryInput =>
      (category
        ? renameCategory({ categoryId: category.id, categoryInput })
        : createCategory({ categoryInput })
      ).unwrap(),
    onSaved: () => closeWithMessage(t('common.saved')),
  });

  return (
    <FormScreen
      title={t(category ? 'settings.categories.edit' : 'settings.categories.add')}
      submitLabel={t('settings.categories.save')}
      form={form}
    >
      <Card>
        <Column padding="md">
          <FormTextField
            control={form.control}
            name="name"
            label={t('settings.categories.name')}
            placeholder={t('settings.categories.namePlaceholder')}
            autoFocus={!category}
          />
        </Column>
      </Card>
      {category && <DeleteCategoryButton category={category} />}
    </FormScreen>
  );
}

function DeleteCategoryButton({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const runAction = useAction();
  const closeWithMessage = useCloseWithMessage();
  const [deleteCategory, { isLoading }] = useDeleteCategoryMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeCategory(): Promise<void> {
    setIsConfirming(false);
    await deleteCategory({ categoryId: category.id }).unwrap();
    closeWithMessage(t('settings.categories.deleted'));
  }

  return (
    <>
      <SendButton
        variant="secondaryDanger"
        keepsLabel
        icon="delete-outline"
        label={t('settings.categories.delete')}
        isLoading={isLoading}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('settings.categories.deleteTitle', { name: category.name })}
        message={t('settings.categories.deleteMessage', { count: category.orderCount })}
        confirmLabel={t('common.delete')}
        requiresConnection
        onConfirm={() => runAction(removeCategory)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
