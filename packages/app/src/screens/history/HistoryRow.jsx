import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { CallFacts, callFacts } from './CallFacts';
import { IconButton } from '../../components/Controls';
import { Portrait } from '../../components/Portraits';
import { DayHeading, ListRow } from '../../components/Rows';
import { SwipeToDelete } from '../../components/SwipeToDelete';
import { Glyph } from '../../components/Typography';
import { spokenName } from '../../components/spokenName';
import { useCalls } from '../../store/calls';
import { useCaller } from '../calls/useCaller';

const CallRow = ({ record, selectedId, onOpen, onDelete }) => {
  const { t } = useTranslation();
  const dial = useCalls(state => state.dial);
  const { name, title } = useCaller(record);
  const direction = t(`history.directions.${record.direction}`);
  const recorded = record.recordingId && t('history.recorded');
  const open = () => onOpen(record.id);
  const redial = record.remoteNumber ? () => dial(record.remoteNumber) : open;
  return (
    <SwipeToDelete id={record.id} onDelete={() => onDelete(record.id)}>
      {unlessSwiped => (
        <ListRow
          aria-label={spokenName(
            title,
            ...callFacts(record, t),
            direction,
            recorded
          )}
          leading={<Portrait name={name} />}
          title={title}
          selected={record.id === selectedId}
          onPress={unlessSwiped(redial)}
          trailing={
            <Glyph
              name={
                record.direction === 'in' ? 'phone-incoming' : 'phone-outgoing'
              }
              size={18}
              color={record.status === 'missed' ? 'negative' : 'inkMuted'}
            />
          }
          actions={
            <IconButton
              icon="info"
              color="accent"
              label={t('common.details')}
              onPress={unlessSwiped(open)}
            />
          }
        >
          <CallFacts record={record} />
        </ListRow>
      )}
    </SwipeToDelete>
  );
};

export const HistoryRow = memo(({ item, ...props }) =>
  item.day ? (
    <DayHeading day={item.day} />
  ) : (
    <CallRow record={item} {...props} />
  )
);
