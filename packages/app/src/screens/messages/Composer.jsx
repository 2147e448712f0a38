import { MAX_MESSAGE_LENGTH } from '@jarang/shared/messages.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TemplateSheet } from './TemplateSheet';
import { composerInputProps } from './composerInput';
import { IconButton } from '../../components/Controls';
import { BareInput } from '../../components/Fields';
import { Caption } from '../../components/Typography';
import { useDrafts } from '../../store/drafts';
import { useOutbox } from '../../store/outbox';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../../theme';

const COUNTED_FROM = MAX_MESSAGE_LENGTH - 500;

// The input has no maxLength, which would cut a pasted text without a word.
const LengthNote = ({ length }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const limit = MAX_MESSAGE_LENGTH;
  if (length < COUNTED_FROM) return null;
  const note = { style: styles.note, maxFontSizeMultiplier: BAR_TEXT_SCALE };
  return length > limit ? (
    <Caption role="alert" color="negative" {...note}>
      {t('messages.tooLong', { limit, excess: length - limit })}
    </Caption>
  ) : (
    <Caption {...note}>{t('messages.length', { limit, length })}</Caption>
  );
};

export const Composer = ({ thread }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const text = useDrafts(state => state.drafts[thread.id]?.text ?? '');
  const write = useDrafts(state => state.write);
  const append = useDrafts(state => state.append);
  const handOver = useDrafts(state => state.handOver);
  const send = useOutbox(state => state.send);
  const body = text.replaceAll('\0', '').trimEnd();
  const canSend = body !== '' && body.length <= MAX_MESSAGE_LENGTH;

  const onSend = () => {
    if (canSend) handOver(thread, () => send(thread.recipientIds, body));
  };

  const insert = template => {
    append(thread, template.body);
    setPicking(false);
    // The sheet holds the focus until it has gone.
    requestAnimationFrame(() => input.current?.focus());
  };

  return (
    <View style={styles.composer}>
      <LengthNote length={body.length} />
      <View style={styles.controls}>
        <IconButton
          icon="file-text"
          color="inkMuted"
          label={t('messages.templates.insert')}
          onPress={() => setPicking(true)}
        />
        <View style={[styles.frame, isFocused && styles.focused]}>
          <BareInput
            ref={input}
            multiline
            aria-label={t('messages.message')}
            placeholder={t('messages.message')}
            value={text}
            onChangeText={typed => write(thread, typed)}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            {...composerInputProps({ text, style: styles.input, onSend })}
          />
        </View>
        <IconButton
          icon="arrow-up"
          color="onFill"
          label={t('messages.send')}
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
      {isPicking && (
        <TemplateSheet onPick={insert} onClose={() => setPicking(false)} />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  composer: { padding: space.near, paddingLeft: space.tight, gap: space.tight },
  note: { textAlign: 'right' },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: space.tight },
  frame: {
    flex: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline
  },
  focused: { borderColor: colors.accent },
  input: {
    minHeight: size.touch - 2,
    maxHeight: 130,
    padding: space.near,
    paddingTop: 11
  },
  send: {
    marginLeft: 3,
    borderRadius: size.touch / 2,
    backgroundColor: colors.accent
  }
}));
