import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChip } from '../../components/Notices';
import { Caption, Glyph } from '../../components/Typography';
import { wasAnsweredElsewhere } from '../../rules/callOutcome';
import { formatClock, formatDuration } from '../../rules/times';

const TONES = { answered: 'positive', missed: 'negative' };

/** A CallRecord's status, time and length, in words. */
export const callFacts = (record, t) =>
  [
    t(`history.statuses.${record.status}`),
    formatClock(record.startedAt),
    wasAnsweredElsewhere(record) && t('history.elsewhere'),
    record.durationSec > 0 && formatDuration(record.durationSec)
  ].filter(Boolean);

export const CallFacts = ({ record }) => {
  const { t } = useTranslation();
  const [status, ...times] = callFacts(record, t);
  return (
    <View style={styles.facts}>
      <StatusChip label={status} tone={TONES[record.status]} />
      <Caption>{times.join(' · ')}</Caption>
      {record.recordingId && <Glyph name="disc" size={14} color="accent" />}
    </View>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8
  }
});
