import { MAX_PARTICIPANTS } from '@jarang/shared/messages.js';
import xor from 'lodash/xor';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { EmployeePicker } from './directory/EmployeePicker';
import { useNameOf } from './messages/names';
import { Chip } from '../components/Choices';
import { ActionButton } from '../components/Controls';
import { TitledPage } from '../components/Headers';
import { Caption } from '../components/Typography';
import { useNotices } from '../store/notices';
import { useOutbox } from '../store/outbox';
import { BAR_TEXT_SCALE, space, themedStyles, useIsWide } from '../theme';

const MOST_RECIPIENTS = MAX_PARTICIPANTS - 1;

const PickedPeople = ({ ids, onRemove }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useNameOf();
  const strip = useRef(null);
  if (ids.length === 0) {
    return (
      <Caption style={styles.hint} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t('messages.pickHint')}
      </Caption>
    );
  }
  return (
    <ScrollView
      ref={strip}
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      onContentSizeChange={() => strip.current?.scrollToEnd()}
    >
      {ids.map(id => (
        <Chip
          key={id}
          selected
          icon="x"
          label={nameOf(id)}
          aria-label={t('messages.unpick', { name: nameOf(id) })}
          onPress={() => onRemove(id)}
        />
      ))}
    </ScrollView>
  );
};

/** Picks colleagues to write to, or to get the route's `forwarded` Message. */
export const NewMessageScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const { show, showFailure } = useNotices();
  const forward = useOutbox(state => state.forward);
  const [recipientIds, setRecipientIds] = useState([]);
  const [isBusy, setBusy] = useState(false);
  const forwarded = route.params?.forwarded;

  const toggle = id => {
    const ids = xor(recipientIds, [id]);
    if (ids.length <= MOST_RECIPIENTS) setRecipientIds(ids);
    else show('messages.tooManyPeople', { limit: MOST_RECIPIENTS });
  };

  const write = () => {
    const params = { recipientIds };
    if (isWide) navigation.popTo('Tabs', { screen: 'Messages', params });
    else navigation.replace('Thread', params);
  };

  const sendCopies = async () => {
    setBusy(true);
    try {
      await forward(forwarded, recipientIds);
      show('messages.forwarding', { count: recipientIds.length });
      navigation.goBack();
    } catch (error) {
      setBusy(false);
      showFailure(error);
    }
  };

  return (
    <TitledPage
      narrow
      title={t(forwarded ? 'messages.forward' : 'messages.new')}
      subtitle={forwarded?.body}
      onBack={navigation.goBack}
    >
      <View style={styles.picker}>
        <EmployeePicker
          onlyAccounts
          selectedIds={recipientIds}
          onPick={employee => toggle(employee.id)}
        />
      </View>
      <View style={styles.foot}>
        <PickedPeople ids={recipientIds} onRemove={toggle} />
        <ActionButton
          label={t(forwarded ? 'messages.forward' : 'messages.write')}
          disabled={recipientIds.length === 0}
          busy={isBusy}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          onPress={forwarded ? sendCopies : write}
        />
      </View>
    </TitledPage>
  );
};

const useStyles = themedStyles(colors => ({
  picker: { flex: 1, overflow: 'hidden' },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    paddingVertical: space.near,
    paddingHorizontal: space.gutter,
    borderTopWidth: 1,
    borderColor: colors.divider
  },
  hint: { flex: 1 },
  chips: { gap: space.tight }
}));
