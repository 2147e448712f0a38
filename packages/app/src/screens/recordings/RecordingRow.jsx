import { View } from 'react-native';

import { DeleteRecordingButton } from './DeleteRecordingButton';
import { PlaybackPosition, PlayButton } from './RecordingPlayback';
import { Portrait } from '../../components/Portraits';
import { DayHeading, ListRow } from '../../components/Rows';
import { spokenName } from '../../components/spokenName';
import { formatClock, formatDuration } from '../../rules/times';
import { space, themedStyles, useIsWide } from '../../theme';
import { useCaller } from '../calls/useCaller';

/** On a phone the chosen row unfolds; a tablet has a pane for that. */
const FoldingRow = ({ recording, selectedId, onSelect }) => {
  const styles = useStyles();
  const isWide = useIsWide();
  const { name, title } = useCaller(recording);
  const isSelected = recording.id === selectedId;
  const select = () => onSelect(recording.id);
  const facts = [
    formatClock(recording.createdAt),
    formatDuration(recording.durationSec)
  ];
  return (
    <>
      <ListRow
        aria-label={spokenName(title, ...facts)}
        leading={<Portrait name={name} />}
        title={title}
        subtitle={facts.join(' · ')}
        selected={isSelected}
        onPress={select}
        actions={<PlayButton recording={recording} onPlay={select} />}
      />
      {isSelected && !isWide && (
        <View style={styles.fold}>
          <PlaybackPosition recording={recording} style={styles.position} />
          <DeleteRecordingButton iconOnly recording={recording} />
        </View>
      )}
    </>
  );
};

export const RecordingRow = ({ item, ...props }) =>
  item.day ? (
    <DayHeading day={item.day} />
  ) : (
    <FoldingRow recording={item} {...props} />
  );

const useStyles = themedStyles(colors => ({
  fold: {
    flexDirection: 'row',
    gap: space.tight,
    paddingLeft: space.gutter,
    paddingRight: space.near,
    paddingBottom: space.tight,
    backgroundColor: colors.accentTint
  },
  position: { flex: 1 }
}));
