import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NumberRow } from './NumberRow';
import { PresencePortrait, usePresenceWord } from './PresencePortrait';
import { useEmployee } from './useEmployee';
import { ControlKey } from '../../components/Keys';
import { EmptyState, LoadingState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { PersonHead } from '../../components/Portraits';
import { Body, Caption } from '../../components/Typography';
import { numbersOfEmployee } from '../../rules/callerName';
import { useAccount } from '../../store/account';
import { useBookmarks } from '../../store/bookmarks';
import { useCalls } from '../../store/calls';
import { useDirectory } from '../../store/directory';
import { space } from '../../theme';

const Identity = ({ id, fullName, position, department, hasAccount }) => {
  const presence = usePresenceWord(id);
  return (
    <PersonHead
      portrait={<PresencePortrait employeeId={id} name={fullName} size={100} />}
      title={fullName}
    >
      {position ? <Body centered>{position}</Body> : null}
      {department ? (
        <Body centered color="inkMuted">
          {department}
        </Body>
      ) : null}
      {/* The space keeps the buttons still until the word arrives. */}
      {hasAccount && <Caption weight="medium">{presence ?? ' '}</Caption>}
    </PersonHead>
  );
};

const Actions = ({ employee }) => {
  const { t } = useTranslation();
  const { id, hasAccount } = employee;
  const navigation = useNavigation();
  const dial = useCalls(state => state.dial);
  const isSelf = useAccount(account => account.id === id);
  const toggle = useBookmarks(state => state.toggle);
  const isBookmarked = useBookmarks(state =>
    state.bookmarks.some(mark => mark.employeeId === id)
  );
  const [number] = numbersOfEmployee(employee);
  return (
    <View style={styles.actions}>
      {number && (
        <ControlKey
          icon="phone"
          isLit
          tone="positive"
          label={t('calls.call')}
          onPress={() => dial(number)}
        />
      )}
      {hasAccount && !isSelf && (
        <ControlKey
          icon="message-square"
          label={t('directory.message')}
          onPress={() => navigation.navigate('Thread', { recipientIds: [id] })}
        />
      )}
      <ControlKey
        icon="bookmark"
        label={t('directory.bookmark')}
        isOn={isBookmarked}
        onPress={() => toggle(id)}
      />
    </View>
  );
};

export const EmployeeDetails = ({ id }) => {
  const { t } = useTranslation();
  const employee = useEmployee(id);
  const isLoading = useDirectory(state => state.status === 'loading');
  if (!employee && isLoading) return <LoadingState />;
  if (!employee)
    return <EmptyState icon="user-x" title={t('directory.gone')} />;

  const { extension, phones, email } = employee;
  return (
    <Column>
      <Identity {...employee} />
      <Actions employee={employee} />
      <View style={styles.numbers}>
        {extension ? (
          <NumberRow label={t('directory.extension')} number={extension} />
        ) : null}
        {phones.map(phone => (
          <NumberRow key={phone} label={t('directory.phone')} number={phone} />
        ))}
        {email ? (
          <View style={styles.email}>
            <Body selectable>{email}</Body>
            <Caption>{t('directory.email')}</Caption>
          </View>
        ) : null}
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center' },
  numbers: { marginHorizontal: -space.gutter },
  email: { gap: 2, paddingVertical: 8, paddingHorizontal: space.gutter }
});
