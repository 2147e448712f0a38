import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActivityIndicator,
  ScrollView,
  View
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from './Controls';
import { Ornament } from './Ornament';
import { Body, Caption, Glyph } from './Typography';
import {
  BAR_TEXT_SCALE,
  size,
  space,
  themedStyles,
  TITLE_TEXT_SCALE,
  useTheme
} from '../theme';

const MOST_COUNTED = 99;

const useTint = tone => {
  const { colors } = useTheme();
  return { backgroundColor: colors[`${tone}Tint`] ?? colors.panel };
};

/** A lasting message. `action` is `{ label, onPress }`. */
export const Banner = ({
  text,
  icon = 'alert-circle',
  tone = 'caution',
  action,
  style
}) => {
  const styles = useStyles();
  return (
    <View style={[styles.banner, useTint(tone), style]}>
      <View style={styles.bannerMessage}>
        <Glyph name={icon} size={18} color={tone} />
        <Body
          role="alert"
          color={tone}
          style={styles.bannerText}
          maxFontSizeMultiplier={TITLE_TEXT_SCALE}
        >
          {text}
        </Body>
      </View>
      {action && (
        <ActionButton
          kind="plain"
          maxFontSizeMultiplier={TITLE_TEXT_SCALE}
          {...action}
        />
      )}
    </View>
  );
};

export const Toast = ({ text }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View style={[styles.toastArea, { top: top + 70 }]}>
      <View style={styles.toast}>
        <Body role="alert" color="page" centered>
          {text}
        </Body>
      </View>
    </View>
  );
};

export const StatusChip = ({ label, tone = 'inkMuted' }) => (
  <View style={[useStyles().status, useTint(tone)]}>
    <Caption
      color={tone}
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
    >
      {label}
    </Caption>
  </View>
);

/** How many are unread. Its row or tab says the same in its name. */
export const CountBadge = ({ count }) => (
  <Ornament
    text={count > MOST_COUNTED ? `${MOST_COUNTED}+` : String(count)}
    color="onFill"
    weight="bold"
    centered
    style={useStyles().count}
  />
);

/** What a pane shows in place of its content, and what to do about it. */
export const EmptyState = ({ icon, title, hint, action, children }) => {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.empty}
    >
      <Glyph name={icon} size={40} color="outline" />
      <Body centered weight="medium">
        {title}
      </Body>
      {hint && (
        <Caption centered style={styles.hint}>
          {hint}
        </Caption>
      )}
      {action && <ActionButton style={styles.emptyAction} {...action} />}
      {children}
    </ScrollView>
  );
};

export const LoadingState = () => {
  const { t } = useTranslation();
  return (
    <View style={useStyles().empty}>
      <ActivityIndicator
        size="large"
        aria-label={t('common.loading')}
        color={useTheme().colors.accent}
      />
    </View>
  );
};

export const FailedState = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-triangle"
      title={t('common.failed')}
      hint={t('common.failedHint')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
};

const useStyles = themedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: size.radius
  },
  bannerMessage: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.near,
    padding: space.near
  },
  bannerText: { flex: 1, fontSize: 14 },
  toastArea: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none'
  },
  toast: {
    maxWidth: size.form,
    paddingVertical: 12,
    paddingHorizontal: space.gutter,
    borderRadius: 8,
    backgroundColor: colors.ink
  },
  status: {
    flexShrink: 1,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 10
  },
  count: {
    minWidth: 18,
    paddingHorizontal: space.tight,
    borderRadius: 9,
    overflow: 'hidden',
    fontSize: 12,
    lineHeight: 18,
    backgroundColor: colors.accent
  },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.near,
    padding: space.gutter
  },
  hint: { maxWidth: 300 },
  emptyAction: { maxWidth: '100%', marginTop: space.near }
}));
