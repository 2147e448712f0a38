import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, ButtonRow } from '../../components/Controls';
import { DeleteButton } from '../../components/Dialogs';
import { EmptyState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { PersonHead, Portrait } from '../../components/Portraits';
import { Body, Caption } from '../../components/Typography';
import { useContacts } from '../../store/contacts';
import { useNotices } from '../../store/notices';
import { space } from '../../theme';
import { NumberRow } from '../directory/NumberRow';

export const ContactDetails = ({ id, onDeleted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useContacts(state => state.find(id));
  const remove = useContacts(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  if (!contact) return <EmptyState icon="user" title={t('contacts.choose')} />;

  return (
    <Column>
      <PersonHead
        portrait={<Portrait name={contact.name} size={100} />}
        title={contact.name}
      />
      <View style={styles.numbers}>
        {contact.phones.map(phone => (
          <NumberRow
            key={phone.id}
            label={t(`contacts.labels.${phone.label}`)}
            number={phone.number}
          />
        ))}
      </View>
      {contact.notes !== '' && (
        <View style={styles.notes}>
          <Caption>{t('contacts.notes')}</Caption>
          <Body selectable>{contact.notes}</Body>
        </View>
      )}
      <ButtonRow>
        <ActionButton
          kind="outlined"
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ContactEditor', { id })}
        />
        <DeleteButton
          title={t('contacts.deleteTitle')}
          message={t('contacts.deleteMessage', { name: contact.name })}
          onDelete={() => {
            onDeleted?.();
            remove(id).catch(showFailure);
          }}
        />
      </ButtonRow>
    </Column>
  );
};

const styles = StyleSheet.create({
  numbers: { marginHorizontal: -space.gutter },
  notes: { gap: space.tight }
});
