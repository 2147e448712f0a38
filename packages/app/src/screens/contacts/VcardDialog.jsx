import groupBy from 'lodash/groupBy';
import truncate from 'lodash/truncate';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportContactsButton } from './ExportContactsButton';
import { ImportContactsButton } from './ImportContactsButton';
import { Dialog } from '../../components/Dialogs';
import { Body, Caption } from '../../components/Typography';
import { space } from '../../theme';

const ImportReport = ({ report: { addedCount, knownCount, refused } }) => {
  const { t } = useTranslation();
  const causes = Object.entries(groupBy(refused, 'cause'));
  const nameOf = ({ name, place }) =>
    truncate(name, { length: 60 }) || t('contacts.report.card', { place });
  return (
    <>
      <View role="status" style={styles.lines}>
        <Body>{t('contacts.report.added', { total: addedCount })}</Body>
        {knownCount > 0 && (
          <Body>{t('contacts.report.known', { total: knownCount })}</Body>
        )}
        {refused.length > 0 && (
          <Body>{t('contacts.report.refused', { total: refused.length })}</Body>
        )}
      </View>
      {causes.map(([cause, cards]) => (
        <View key={cause} style={styles.lines}>
          <Caption color="negative" weight="medium">
            {t(cause)}
          </Caption>
          <Body selectable>{cards.map(nameOf).join('\n')}</Body>
        </View>
      ))}
    </>
  );
};

/** Offers import and export, then shows the import's `report` in their place. */
export const VcardDialog = ({ report, onImported, onClose }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(report ? 'contacts.report.title' : 'contacts.exchange')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      {report ? (
        <ImportReport report={report} />
      ) : (
        <>
          <Body>{t('contacts.exchangeHint')}</Body>
          <View style={styles.buttons}>
            <ImportContactsButton onImported={onImported} />
            <ExportContactsButton />
          </View>
        </>
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  lines: { gap: space.tight },
  buttons: { gap: space.near }
});
