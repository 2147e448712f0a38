import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TemplateList } from './messages/TemplateList';
import { ActionButton, AddButton } from '../components/Controls';
import { TitledPage } from '../components/Headers';
import { Column, SplitPanes } from '../components/Panes';
import { Body, Title } from '../components/Typography';
import { useTemplates } from '../store/messageLists';
import { useIsWide } from '../theme';

const TemplateDetails = ({ template, onEdit }) => {
  const { t } = useTranslation();
  return (
    <Column>
      <Title>{template.title}</Title>
      <Body>{template.body}</Body>
      <ActionButton
        kind="outlined"
        icon="edit-2"
        label={t('common.edit')}
        onPress={() => onEdit(template)}
      />
    </Column>
  );
};

export const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [picked, pick] = useState(null);
  const shown = useTemplates(
    ({ items }) => items.find(({ id }) => id === picked?.id) ?? items[0]
  );
  const edit = template => navigation.navigate('TemplateEditor', { template });

  const list = (
    <>
      {shown && (
        <AddButton label={t('messages.templates.new')} onPress={edit} />
      )}
      <TemplateList
        underAddButton
        selectedId={isWide && shown?.id}
        onPick={isWide ? pick : edit}
        onNew={edit}
      />
    </>
  );
  return (
    <TitledPage
      title={t('messages.templates.title')}
      onBack={navigation.goBack}
    >
      {shown ? (
        <SplitPanes
          list={list}
          detail={<TemplateDetails template={shown} onEdit={edit} />}
        />
      ) : (
        list
      )}
    </TitledPage>
  );
};
