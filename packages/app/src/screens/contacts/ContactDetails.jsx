import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/Controls';
import { ConfirmDialog } from '../../components/Dialogs';
import { EmptyState } from '../../components/Notices';
import { Column } from '../../components/Panes';
import { Portrait } from '../../components/Portraits';
import { Body, Caption, Title } from '../../components/Typography';
import { useContacts } from '../../store/contacts';
import { useNotices } from '../../store/notices';
import { space } from '../../theme';
import { NumberRow } from '../directory/NumberRow';

const DeleteButton = ({ contact, onDeleted }) => {
  const { t } = useTranslation();
  const remove = useContacts(state => state.remove);
  const showFailure = useNotices(state => state.showFailure);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <ActionButton
        kind="outlined"
        icon="trash-2"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
        style={styles.button}
      />
      {isAsking && (
        <ConfirmDialog
          title={t('contacts.deleteTitle')}
          message={t('contacts.deleteMessage', { name: contact.name })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            onDeleted?.();
            remove(contact.id).catch(showFailure);
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export const ContactDetails = ({ id, onDeleted }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contact = useContacts(state => state.find(id));
  if (!contact) return <EmptyState icon="user" title={t('contacts.choose')} />;

  return (
    <Column>
      <View style={styles.head}>
        <Portrait name={contact.name} size={100} />
        <Title centered weight="medium" style={styles.name}>
          {contact.name}
        </Title>
      </View>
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
      <View style={styles.buttons}>
        <ActionButton
          kind="outlined"
          icon="edit-2"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ContactEditor', { id })}
          style={styles.button}
        />
        <DeleteButton contact={contact} onDeleted={onDeleted} />
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  head: { alignItems: 'center', gap: 15 },
  name: { alignSelf: 'stretch' },
  numbers: { marginHorizontal: -space.gutter },
  notes: { gap: space.tight },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.near },
  button: { flexGrow: 1 }
});
