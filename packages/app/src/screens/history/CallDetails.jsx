import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallFacts } from './CallFacts';
import { CallRecording } from './CallRecording';
import { ActionButton } from '../../components/Controls';
import { EmptyState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { Caption } from '../../components/Typography';
import { useDayNames } from '../../components/useDayNames';
import { useCalls } from '../../store/calls';
import { useHistory } from '../../store/history';
import { space } from '../../theme';
import { CallParty } from '../calls/CallParty';
import { useCaller } from '../calls/useCaller';

const SaveContactButton = ({ record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, employee, contact } = useCaller(record);
  if (employee || contact || !record.remoteNumber) return null;
  const draft = { name: name ?? undefined, number: record.remoteNumber };
  return (
    <ActionButton
      kind="outlined"
      icon="user-plus"
      label={t('history.saveContact')}
      onPress={() => navigation.navigate('ContactEditor', draft)}
    />
  );
};

export const CallDetails = ({ id, onDeleted }) => {
  const { t } = useTranslation();
  const { dayOf } = useDayNames();
  const dial = useCalls(state => state.dial);
  const remove = useHistory(state => state.remove);
  const record = useHistory(state => state.records.find(row => row.id === id));
  if (!record) return <EmptyState icon="clock" title={t('history.choose')} />;

  const direction = t(`history.directions.${record.direction}`);
  return (
    <Column>
      <CallParty call={record}>
        <Caption centered>
          {[direction, dayOf(record.startedAt)].join(' · ')}
        </Caption>
        <CallFacts record={record} />
      </CallParty>
      {record.recordingId && <CallRecording key={id} id={record.recordingId} />}
      <View style={{ gap: space.near }}>
        {record.remoteNumber !== '' && (
          <ActionButton
            icon="phone"
            label={t('calls.call')}
            onPress={() => dial(record.remoteNumber)}
          />
        )}
        <SaveContactButton record={record} />
        <ActionButton
          kind="outlined"
          icon="trash-2"
          label={t('common.delete')}
          onPress={() => {
            onDeleted?.();
            remove(id);
          }}
        />
      </View>
    </Column>
  );
};
