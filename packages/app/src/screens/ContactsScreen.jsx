import { useState } from 'react';

import { ContactDetails } from './contacts/ContactDetails';
import { ContactList } from './contacts/ContactList';
import { NoContacts } from './contacts/NoContacts';
import { VcardDialog } from './contacts/VcardDialog';
import { FailedState, LoadingState } from '../components/Notices';
import { SplitPanes } from '../components/Panes';
import { useContacts } from '../store/contacts';
import { useIsWide } from '../theme';

export const ContactsScreen = ({ navigation }) => {
  const isWide = useIsWide();
  const { contacts, status, load } = useContacts();
  const [selectedId, select] = useState(null);
  const [isExchanging, setExchanging] = useState(false);
  const [report, setReport] = useState(null);

  if (status === 'loading') return <LoadingState />;
  if (status === 'failed') return <FailedState onRetry={load} />;

  const add = () => navigation.navigate('ContactEditor');
  const closeDialog = () => {
    setExchanging(false);
    setReport(null);
  };
  const list = (
    <ContactList
      selectedId={isWide ? selectedId : null}
      onOpen={isWide ? select : id => navigation.navigate('Contact', { id })}
      onAdd={add}
      onExchange={() => setExchanging(true)}
    />
  );
  return (
    <>
      {contacts.length === 0 ? (
        <NoContacts onAdd={add} onImported={setReport} />
      ) : (
        <SplitPanes list={list} detail={<ContactDetails id={selectedId} />} />
      )}
      {(isExchanging || report) && (
        <VcardDialog
          report={report}
          onImported={setReport}
          onClose={closeDialog}
        />
      )}
    </>
  );
};
