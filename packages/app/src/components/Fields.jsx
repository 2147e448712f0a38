import { useField } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import SelectDropdown from 'react-native-select-dropdown';

import { IconButton } from './Controls';
import { useIsConcealed } from './Layers';
import { Body, Caption, Glyph } from './Typography';
import { hasRealKeys, useMenuFocus } from './focus';
import {
  BAR_TEXT_SCALE,
  fonts,
  size,
  space,
  themedStyles,
  useTheme
} from '../theme';
import { useBrowserBack } from './goingBack';
import { scaledText } from './textScale';

/** A TextInput in the app's type. Its frame shows the focus. */
export const BareInput = ({ as: Input = TextInput, style, ...props }) => (
  <Input
    // Enter gives up the focus only to put a keyboard away.
    blurOnSubmit={hasRealKeys() ? false : undefined}
    placeholderTextColor={useTheme().colors.inkMuted}
    style={scaledText([useStyles().input, style], props)}
    {...props}
  />
);

const Labelled = ({ label, note, error, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.labelled, style]}>
      <View style={styles.labels}>
        <Caption color="ink" weight="medium" style={styles.shrinks}>
          {label}
        </Caption>
        {note && <Caption>{note}</Caption>}
      </View>
      {children}
      {error ? (
        <Caption role="alert" color="negative">
          {error}
        </Caption>
      ) : null}
    </View>
  );
};

/**
 * With `limit` it counts the characters, but cuts nothing off. Enter leads to
 * the field whose ref is `next`.
 */
export const Field = ({
  label,
  limit,
  error,
  trailing,
  next,
  style,
  ...props
}) => {
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <Labelled
      label={label}
      note={limit && `${props.value.length} / ${limit}`}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.frame,
          isFocused && styles.ringed,
          error && styles.wrong
        ]}
      >
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.framedInput, props.multiline && styles.multiline]}
          enterKeyHint={next && 'next'}
          submitBehavior={next && 'submit'}
          onSubmitEditing={next && (() => next.current.focus())}
          {...props}
        />
        {trailing}
      </View>
    </Labelled>
  );
};

/** A Field bound to the Formik form around it, whose errors are locale keys. */
export const FormField = ({ name, ...props }) => {
  const { t } = useTranslation();
  const [{ value }, { error, touched }, { setValue }] = useField(name);
  return (
    <Field
      value={value}
      error={touched && error ? t(error) : undefined}
      onChangeText={setValue}
      {...props}
    />
  );
};

export const PasswordField = props => {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? 'eye-off' : 'eye'}
          color="inkMuted"
          label={t(isShown ? 'common.hide' : 'common.show')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
};

export const SearchField = ({
  label,
  value,
  onChangeText,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setFocused] = useState(false);
  return (
    <View style={[styles.search, isFocused && styles.focused, style]}>
      <Glyph name="search" size={20} color="inkMuted" />
      <BareInput
        aria-label={label ?? t('common.search')}
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="x"
          color="inkMuted"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

/** Mounted for as long as the menu is open. */
const ChosenOption = ({ menuName, label, onClose }) => {
  useBrowserBack(onClose);
  return (
    <Body ref={useMenuFocus(menuName)} color="accent" weight="medium">
      {label}
    </Body>
  );
};

/** One of a few `{ value, label }` options, in a drop-down. */
export const Dropdown = ({ label, options, value, onChange, style }) => {
  const styles = useStyles();
  const menu = useRef(null);
  const chosen = options.find(option => option.value === value);
  return (
    <Labelled label={label} style={style}>
      <SelectDropdown
        // Its menu is a Modal, which would stay over a call or the lock.
        key={useIsConcealed()}
        ref={menu}
        disableAutoScroll
        statusBarTranslucent
        data={options}
        dropdownStyle={styles.menu}
        onSelect={option => onChange?.(option.value)}
        renderButton={(_, isOpen) => (
          <View
            role="button"
            aria-label={`${label}: ${chosen.label}`}
            aria-expanded={isOpen}
            style={[styles.frame, styles.select]}
          >
            <Body numberOfLines={1} style={styles.shrinks}>
              {chosen.label}
            </Body>
            <Glyph name="chevron-down" size={18} color="inkMuted" />
          </View>
        )}
        renderItem={option => (
          <View role="button" aria-label={option.label} style={styles.menuItem}>
            {option.value === value ? (
              <ChosenOption
                menuName={label}
                label={option.label}
                onClose={() => menu.current.closeDropdown()}
              />
            ) : (
              <Body>{option.label}</Body>
            )}
          </View>
        )}
      />
    </Labelled>
  );
};

const useStyles = themedStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0
  },
  labelled: { gap: space.tight },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
  frame: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: colors.outline
  },
  focused: { borderColor: colors.accent },
  ringed: {
    borderColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.accent
  },
  wrong: { borderColor: colors.negative },
  framedInput: { paddingHorizontal: space.near },
  multiline: {
    ...Platform.select({ web: { fieldSizing: 'content' } }),
    minHeight: 110,
    paddingVertical: space.near,
    textAlignVertical: 'top'
  },
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    marginHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colors.divider
  },
  select: {
    borderRadius: 8,
    gap: space.tight,
    paddingHorizontal: space.near,
    justifyContent: 'space-between'
  },
  menu: { borderRadius: 8, backgroundColor: colors.panel },
  menuItem: {
    minHeight: size.control,
    paddingHorizontal: space.near,
    justifyContent: 'center'
  }
}));
