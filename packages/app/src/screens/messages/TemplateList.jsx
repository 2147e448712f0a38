import { useTranslation } from 'react-i18next';

import { EmptyState, LoadingState } from '../../components/Notices';
import { RowList } from '../../components/RowList';
import { ListRow } from '../../components/Rows';
import { Caption } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { useAccount } from '../../store/account';
import { useTemplates } from '../../store/messageLists';

const TemplateRow = ({ item, selectedId, onPick }) => (
  <ListRow
    aria-label={spokenName(item.title, item.body)}
    title={item.title}
    selected={item.id === selectedId}
    onPress={() => onPick(item)}
  >
    <Caption numberOfLines={2}>{item.body}</Caption>
  </ListRow>
);

const NoTemplates = ({ onNew }) => {
  const { t } = useTranslation();
  const isKnown = useTemplates(state => state.tag !== null);
  const isConnected = useAccount(account => account.isServerConnected);
  if (!isKnown && isConnected) return <LoadingState />;
  return (
    <EmptyState
      icon={isKnown ? 'file-text' : 'wifi-off'}
      title={t('messages.templates.empty')}
      hint={t(
        isKnown ? 'messages.templates.emptyHint' : 'messages.notLoadedHint'
      )}
      action={isKnown && { label: t('messages.templates.new'), onPress: onNew }}
    />
  );
};

export const TemplateList = ({ selectedId, onPick, onNew, ...props }) => (
  <RowList
    items={useTemplates(state => state.items)}
    Row={TemplateRow}
    rowProps={{ selectedId, onPick }}
    empty={<NoTemplates onNew={onNew} />}
    {...props}
  />
);
