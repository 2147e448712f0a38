import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeliveryMark, ThreadPortrait } from './Marks';
import { useNameOf, useOwnId, useThreadTitle } from './names';
import { CountBadge } from '../../components/Notices';
import { ListRow } from '../../components/Rows';
import { Caption } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { useDayNames } from '../../components/useDayNames';
import { markOf } from '../../rules/messageRows';
import { useDrafts } from '../../store/drafts';
import { BAR_TEXT_SCALE, space } from '../../theme';

/** The row's second line, as `{ lead, text }`: a draft comes before a message. */
const usePreview = ({ id, recipientIds, message }) => {
  const { t } = useTranslation();
  const nameOf = useNameOf();
  const ownId = useOwnId();
  const draft = useDrafts(state => state.drafts[id]?.text.trim());
  if (draft || !message) {
    return { lead: t('messages.draft'), text: draft, isDraft: true };
  }
  const { senderId, body: text } = message;
  if (senderId === ownId) return { lead: t('messages.you'), text };
  return { lead: recipientIds.length > 1 ? nameOf(senderId) : null, text };
};

export const ThreadRow = memo(({ item, selectedId, onOpen }) => {
  const { t } = useTranslation();
  const { listTimeOf } = useDayNames();

  const { id, recipientIds, message, unreadCount } = item;
  const title = useThreadTitle(recipientIds);
  const { lead, text, isDraft } = usePreview(item);
  const prefix = lead ? `${lead}: ` : '';
  const mark = useOwnId() === message?.senderId && markOf(message);
  const time = message && listTimeOf(message.sentAt);
  const isUnread = unreadCount > 0;
  const name = spokenName(
    title,
    prefix + text,
    time,
    isUnread && t('common.unread', { count: unreadCount }),
    mark && t(`messages.marks.${mark}`)
  );
  return (
    <ListRow
      aria-label={name}
      leading={<ThreadPortrait recipientIds={recipientIds} />}
      title={title}
      titleProps={{ weight: isUnread ? 'bold' : 'regular' }}
      selected={id === selectedId}
      onPress={() => onOpen(recipientIds)}
      trailing={
        <View style={styles.side}>
          <Caption
            color={isUnread ? 'accent' : 'inkMuted'}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {time}
          </Caption>
          <View style={styles.marks}>
            {mark && <DeliveryMark mark={mark} />}
            {isUnread && <CountBadge count={unreadCount} />}
          </View>
        </View>
      }
    >
      <Caption numberOfLines={1} color={isUnread ? 'ink' : 'inkMuted'}>
        <Caption color={isDraft ? 'negative' : 'ink'}>{prefix}</Caption>
        {text}
      </Caption>
    </ListRow>
  );
}, isEqual);

const styles = StyleSheet.create({
  side: { alignItems: 'flex-end', gap: 3 },
  marks: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight
  }
});
