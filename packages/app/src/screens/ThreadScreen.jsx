import { Thread } from './messages/Thread';
import { useThreadWith } from './messages/useThreadWith';
import { Page } from '../components/Panes';

export const ThreadScreen = ({ navigation, route }) => (
  <Page>
    <Thread
      thread={useThreadWith(route.params.recipientIds)}
      onBack={navigation.goBack}
    />
  </Page>
);
