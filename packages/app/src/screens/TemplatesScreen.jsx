import { useTranslation } from 'react-i18next';

import { TemplateList } from './messages/TemplateList';
import { IconButton } from '../components/Controls';
import { TitleHeader } from '../components/Headers';
import { Page } from '../components/Panes';
import { useTemplates } from '../store/messageLists';

export const TemplatesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const hasTemplates = useTemplates(state => state.items.length > 0);
  const edit = template => navigation.navigate('TemplateEditor', { template });
  return (
    <Page>
      <TitleHeader
        title={t('messages.templates.title')}
        onBack={navigation.goBack}
      >
        {hasTemplates && (
          <IconButton
            icon="plus"
            color="accent"
            label={t('messages.templates.new')}
            onPress={edit}
          />
        )}
      </TitleHeader>
      <TemplateList onPick={edit} onNew={edit} />
    </Page>
  );
};
