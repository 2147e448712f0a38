import { SENT_ID } from '@jarang/shared/messages.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryForm } from './CategoryForm';
import { useNamedCategories, useOwnId } from './names';
import { RadioList } from '../../components/Choices';
import { ActionButton } from '../../components/Controls';
import { Dialog, MenuRows } from '../../components/Dialogs';
import { Caption } from '../../components/Typography';
import { useMailbox } from '../../store/mailbox';
import { useNotices } from '../../store/notices';
import { useOutbox } from '../../store/outbox';
import { useRuntime } from '../../storeHooks';

const TITLES = {
  actions: 'messages.actions',
  move: 'messages.move',
  newCategory: 'messages.categories.new'
};

const Actions = ({ message, onMove, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText } = useRuntime().adapters;
  const show = useNotices(state => state.show);
  const { retry, remove } = useOutbox();
  const isSent = message.state === 'sent';
  const hasFailed = message.state === 'failed';

  const copy = async () => {
    const isCopied = await copyText(message.body).catch(() => false);
    show(isCopied ? 'messages.copied' : 'refusals.unknown');
  };
  const forward = () =>
    navigation.navigate('NewMessage', { forwarded: message });
  const closing = (icon, key, action) => ({
    icon,
    label: t(key),
    onPress: () => {
      onClose();
      action();
    }
  });

  return (
    <MenuRows
      choices={[
        isSent && closing('corner-up-right', 'messages.forward', forward),
        isSent && {
          icon: 'folder',
          label: t('messages.move'),
          onPress: onMove
        },
        hasFailed &&
          closing('rotate-cw', 'common.retry', () => retry(message.id)),
        closing('copy', 'messages.copy', copy),
        hasFailed && {
          ...closing('trash-2', 'common.delete', () => remove([message])),
          color: 'negative'
        }
      ]}
    />
  );
};

const Destinations = ({ message, onPick, onNew }) => {
  const { t } = useTranslation();
  const isOwn = message.senderId === useOwnId();
  const categories = useNamedCategories().filter(
    ({ id }) => isOwn || id !== SENT_ID
  );
  return (
    <>
      <RadioList
        label={t('messages.categories.one')}
        options={categories.map(({ id, name }) => ({ value: id, label: name }))}
        value={message.categoryId}
        onChange={chosen => onPick(categories.find(({ id }) => id === chosen))}
      />
      <ActionButton
        kind="plain"
        icon="plus"
        label={t('messages.categories.new')}
        onPress={onNew}
      />
    </>
  );
};

/** One dialog for every step, since iOS drops a Modal that follows another. */
export const MessageMenu = ({ message, onClose }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState('actions');
  const move = useMailbox(state => state.move);
  const { show, showFailure } = useNotices();

  const moveTo = ({ id, name }) => {
    onClose();
    move(message.id, id).then(
      () => show('messages.moved', { name }),
      showFailure
    );
  };

  return (
    <Dialog
      title={t(TITLES[step])}
      closeLabel={step !== 'newCategory' && t('common.close')}
      onClose={onClose}
    >
      <Caption numberOfLines={2}>{message.body}</Caption>
      {step === 'actions' && (
        <Actions
          message={message}
          onMove={() => setStep('move')}
          onClose={onClose}
        />
      )}
      {step === 'move' && (
        <Destinations
          message={message}
          onPick={moveTo}
          onNew={() => setStep('newCategory')}
        />
      )}
      {step === 'newCategory' && (
        <CategoryForm onSaved={moveTo} onCancel={onClose} />
      )}
    </Dialog>
  );
};
