import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TemplateList } from './TemplateList';
import { ActionButton } from '../../components/Controls';
import { Sheet } from '../../components/Sheets';
import { useTemplates } from '../../store/messageLists';
import { BAR_TEXT_SCALE, space } from '../../theme';

export const TemplateSheet = ({ onPick, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTemplates = useTemplates(state => state.items.length > 0);
  const leaveFor = screen => {
    onClose();
    navigation.navigate(screen);
  };
  return (
    <Sheet title={t('messages.templates.title')} height="65%" onClose={onClose}>
      <TemplateList
        inSheet
        onPick={onPick}
        onNew={() => leaveFor('TemplateEditor')}
      />
      {hasTemplates && (
        <ActionButton
          kind="plain"
          icon="edit-2"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          label={t('messages.templates.manage')}
          onPress={() => leaveFor('Templates')}
          style={{ margin: space.near }}
        />
      )}
    </Sheet>
  );
};
