import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './Controls';
import { Page } from './Panes';
import { Portrait } from './Portraits';
import { Body, Caption, Title } from './Typography';
import { BAR_TEXT_SCALE, size, space, themedStyles } from '../theme';
import { useBrowserBack } from './goingBack';

export const PillHeader = ({ name, detail, status, statusColor, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.balance} />
      <View style={styles.pill}>
        <Portrait name={name} size={45} dotColor={statusColor} />
        <View style={styles.pillText}>
          <Body
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {name}
          </Body>
          <Caption
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {detail}
            {' · '}
            <Caption
              role="status"
              color={statusColor}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {status}
            </Caption>
          </Caption>
        </View>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

/** A browser's own Back presses it too. */
export const BackButton = ({ onPress }) => {
  const { t } = useTranslation();
  useBrowserBack(onPress);
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={onPress} />
  );
};

/** The head of a screen or pane. `children` are its actions. */
export const TitleHeader = ({ title, subtitle, onBack, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {onBack && <BackButton onPress={onBack} />}
      <View style={styles.title}>
        <Title numberOfLines={2} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {title}
        </Title>
        {subtitle ? (
          <Caption numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {subtitle}
          </Caption>
        ) : null}
      </View>
      {children}
    </View>
  );
};

/**
 * A screen that is opened over the tabs. `actions` stand in its header, and a
 * list without details is `narrow`, so that a tablet does not stretch it.
 */
export const TitledPage = ({
  actions,
  narrow = false,
  children,
  ...header
}) => {
  const styles = useStyles();
  return (
    <Page style={narrow && styles.narrow}>
      <TitleHeader {...header}>{actions}</TitleHeader>
      <View style={styles.content}>{children}</View>
    </Page>
  );
};

const useStyles = themedStyles(colors => ({
  bar: {
    minHeight: 65,
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.near
  },
  // Floating buttons measure from here, and so stay above the home bar.
  content: { flex: 1 },
  narrow: { width: '100%', maxWidth: size.list, alignSelf: 'center' },
  balance: { flexGrow: 1, flexShrink: 100, flexBasis: size.touch },
  actions: { flexGrow: 1, flexBasis: size.touch, alignItems: 'flex-end' },
  pill: {
    flexBasis: 270,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: 23,
    backgroundColor: colors.panel
  },
  pillText: { flex: 1, paddingLeft: space.tight, paddingRight: 15 },
  title: { flex: 1, paddingHorizontal: space.near }
}));
