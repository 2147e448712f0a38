import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from './messages/CategoryForm';
import { NarrowPage } from './messages/NarrowPage';
import { SYSTEM_WORDS, useNamedCategories } from './messages/names';
import { IconButton } from '../components/Controls';
import { ConfirmDialog, Dialog } from '../components/Dialogs';
import { TitleHeader } from '../components/Headers';
import { Portrait } from '../components/Portraits';
import { ListRow, RowList } from '../components/Rows';
import { useCategories } from '../store/messageLists';
import { useNotices } from '../store/notices';

const ICONS = { inbox: 'inbox', sent: 'send' };

const CategoryRow = ({ item, onRename, onDelete }) => {
  const { t } = useTranslation();
  const { id, name, system } = item;
  return (
    <ListRow
      aria-label={name}
      leading={<Portrait icon={ICONS[SYSTEM_WORDS[id]] ?? 'folder'} />}
      title={name}
      subtitle={system && t('messages.categories.builtIn')}
      disabled={system}
      onPress={() => onRename({ category: item })}
      actions={
        !system && (
          <IconButton
            icon="trash-2"
            color="inkMuted"
            label={t('messages.categories.delete', { name })}
            onPress={() => onDelete(item)}
          />
        )
      }
    />
  );
};

export const CategoriesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const categories = useNamedCategories();
  const remove = useCategories(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  const [form, openForm] = useState(null);
  const [doomed, askToDelete] = useState(null);
  const closeForm = () => openForm(null);
  return (
    <NarrowPage>
      <TitleHeader
        title={t('messages.categories.title')}
        onBack={navigation.goBack}
      >
        <IconButton
          icon="plus"
          color="accent"
          label={t('messages.categories.new')}
          onPress={() => openForm({})}
        />
      </TitleHeader>
      <RowList
        items={categories}
        Row={CategoryRow}
        rowProps={{ onRename: openForm, onDelete: askToDelete }}
      />
      {form && (
        <Dialog
          title={t(`messages.categories.${form.category ? 'rename' : 'new'}`)}
          onClose={closeForm}
        >
          <CategoryForm {...form} onSaved={closeForm} onCancel={closeForm} />
        </Dialog>
      )}
      {doomed && (
        <ConfirmDialog
          title={t('messages.categories.deleteTitle', { name: doomed.name })}
          message={t('messages.categories.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(doomed.id).catch(showFailure)}
          onClose={() => askToDelete(null)}
        />
      )}
    </NarrowPage>
  );
};
