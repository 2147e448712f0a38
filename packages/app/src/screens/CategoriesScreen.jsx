import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from './messages/CategoryForm';
import { SYSTEM_WORDS, useNamedCategories } from './messages/names';
import { AddButton } from '../components/Controls';
import { DeleteButton, Dialog } from '../components/Dialogs';
import { TitledPage } from '../components/Headers';
import { Portrait } from '../components/Portraits';
import { RowList } from '../components/RowList';
import { ListRow } from '../components/Rows';
import { useCategories } from '../store/messageLists';
import { useNotices } from '../store/notices';

const ICONS = { inbox: 'inbox', sent: 'send' };

const CategoryRow = ({ item, onRename }) => {
  const { t } = useTranslation();
  const { id, name, system } = item;
  const remove = useCategories(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  return (
    <ListRow
      leading={<Portrait icon={ICONS[SYSTEM_WORDS[id]] ?? 'folder'} />}
      title={name}
      subtitle={system && t('messages.categories.builtIn')}
      disabled={system}
      onPress={() => onRename({ category: item })}
      actions={
        !system && (
          <DeleteButton
            iconOnly
            label={t('messages.categories.delete', { name })}
            title={t('messages.categories.deleteTitle', { name })}
            message={t('messages.categories.deleteMessage')}
            onDelete={() => remove(id).catch(showFailure)}
          />
        )
      }
    />
  );
};

export const CategoriesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const categories = useNamedCategories();

  const [form, openForm] = useState(null);

  const closeForm = () => openForm(null);
  return (
    <TitledPage
      narrow
      title={t('messages.categories.title')}
      onBack={navigation.goBack}
    >
      <AddButton
        label={t('messages.categories.new')}
        onPress={() => openForm({})}
      />

      <RowList
        underAddButton
        items={categories}
        Row={CategoryRow}
        rowProps={{ onRename: openForm }}
      />
      {form && (
        <Dialog
          title={t(`messages.categories.${form.category ? 'rename' : 'new'}`)}
          onClose={closeForm}
        >
          <CategoryForm {...form} onSaved={closeForm} onCancel={closeForm} />
        </Dialog>
      )}
    </TitledPage>
  );
};
