import { FieldArray, useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, IconButton } from '../../components/Controls';
import { Dropdown, FormField } from '../../components/Fields';
import { useTextScale } from '../../components/textScale';
import { MAX_PHONES, PHONE_LABELS, nextPhone } from '../../rules/contactForm';
import { space } from '../../theme';

const PhoneEntry = ({ index, autoFocus, onRemove }) => {
  const { t } = useTranslation();
  const [{ value: label }, , { setValue }] = useField(`phones.${index}.label`);
  const numberWidth = 180 * useTextScale();
  const place = index + 1;
  return (
    <View style={styles.entry}>
      <FormField
        name={`phones.${index}.number`}
        label={t('contacts.number', { place })}
        inputMode="tel"
        autoComplete="off"
        autoFocus={autoFocus}
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: numberWidth }}
        trailing={
          onRemove && (
            <IconButton
              icon="minus-circle"
              color="inkMuted"
              label={t('contacts.removeNumber', { place })}
              onPress={onRemove}
            />
          )
        }
      />
      <Dropdown
        label={t('contacts.label')}
        options={PHONE_LABELS.map(value => ({
          value,
          label: t(`contacts.labels.${value}`)
        }))}
        value={label}
        onChange={setValue}
        style={styles.label}
      />
    </View>
  );
};

const PhoneEntries = ({ form, push, remove }) => {
  const { t } = useTranslation();
  const { phones } = form.values;
  return (
    <>
      {phones.map((phone, index) => (
        <PhoneEntry
          key={index}
          index={index}
          autoFocus={index > 0 && phone.number === ''}
          onRemove={phones.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {phones.length < MAX_PHONES && (
        <ActionButton
          kind="plain"
          icon="plus"
          label={t('contacts.addNumber')}
          onPress={() => push(nextPhone(phones))}
          style={styles.add}
        />
      )}
    </>
  );
};

export const PhoneFields = () => (
  <FieldArray name="phones" component={PhoneEntries} />
);

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', flexWrap: 'wrap', gap: space.near },
  label: { minWidth: 140 },
  add: { alignSelf: 'flex-start', margin: -space.near }
});
