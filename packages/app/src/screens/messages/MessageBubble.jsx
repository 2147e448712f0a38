import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DeliveryMark } from './Marks';
import { useNameOf, useOwnId } from './names';
import { IconButton, Touchable } from '../../components/Controls';
import { Body, Caption, Glyph } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { markOf } from '../../rules/messageRows';
import { formatClock } from '../../rules/times';
import { useOutbox } from '../../store/outbox';
import { size, space, themedStyles } from '../../theme';

/**
 * A tap retries a failed message. On any other it opens the menu, as a long
 * press and a right click do, which gives keys and screen readers a way there.
 */
export const MessageBubble = ({ message, showsSender, onOpenMenu }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const nameOf = useNameOf();
  const retry = useOutbox(state => state.retry);
  const { id, senderId, originalSenderId, body, state } = message;
  const isOwn = senderId === useOwnId();
  const hasFailed = state === 'failed';
  const sender = isOwn ? t('messages.you') : nameOf(senderId);
  const time = formatClock(message.sentAt);
  const origin =
    originalSenderId &&
    t('messages.forwardedFrom', { name: nameOf(originalSenderId) });
  const markWord =
    isOwn &&
    t(hasFailed ? 'messages.tapToRetry' : `messages.marks.${markOf(message)}`);
  const openMenu = () => onOpenMenu(id);

  return (
    <View style={isOwn ? styles.ownSide : styles.theirSide}>
      {hasFailed && (
        <IconButton
          icon="more-vertical"
          color="inkMuted"
          label={t('messages.actions')}
          onPress={openMenu}
        />
      )}
      <Touchable
        aria-label={spokenName(sender, origin, body, time, markWord)}
        accessibilityActions={[
          { name: 'longpress', label: t('messages.actions') }
        ]}
        onAccessibilityAction={openMenu}
        onPress={hasFailed ? () => retry(id) : openMenu}
        onLongPress={openMenu}
        onContextMenu={event => {
          event.preventDefault();
          openMenu();
        }}
        style={[styles.bubble, isOwn && styles.own, hasFailed && styles.failed]}
      >
        {showsSender && !isOwn && (
          <Caption color="accent" weight="medium" numberOfLines={1}>
            {sender}
          </Caption>
        )}
        {origin && (
          <Caption>
            <Glyph name="corner-up-right" size={13} color="inkMuted" /> {origin}
          </Caption>
        )}
        <View style={styles.content}>
          <Body style={styles.body}>{body}</Body>
          <View style={styles.facts}>
            <Caption style={styles.time}>{time}</Caption>
            {isOwn && <DeliveryMark mark={markOf(message)} />}
          </View>
        </View>
        {hasFailed && (
          <Caption color="negative">{t('messages.tapToRetry')}</Caption>
        )}
      </Touchable>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  ownSide: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end'
  },
  theirSide: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '85%',
    flexShrink: 1,
    minHeight: size.touch,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 8,
    paddingHorizontal: 12,
    borderRadius: 14,
    backgroundColor: colors.panel
  },
  own: { backgroundColor: colors.accentTint },
  failed: { backgroundColor: colors.negativeTint },
  // The time stands beside a short text, and under a long one.
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: space.near
  },
  body: { flexShrink: 1, maxWidth: '100%', lineHeight: 22 },
  facts: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3
  },
  time: { fontSize: 12, lineHeight: 18 }
}));
