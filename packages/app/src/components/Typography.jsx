import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, Text } from 'react-native';

import { fonts, TITLE_TEXT_SCALE, useTheme } from '../theme';
import { scaledText } from './textScale';

export const Body = ({
  color = 'ink',
  weight = 'regular',
  centered = false,
  style,
  ...props
}) => (
  <Text
    style={scaledText(
      [
        styles.body,
        { color: useTheme().colors[color], fontFamily: fonts[weight] },
        centered && styles.centered,
        style
      ],
      props
    )}
    {...props}
  />
);

export const Caption = ({ style, ...props }) => (
  <Body color="inkMuted" style={[styles.caption, style]} {...props} />
);

export const Title = ({ style, ...props }) => (
  <Body
    role="heading"
    maxFontSizeMultiplier={TITLE_TEXT_SCALE}
    weight="bold"
    style={[styles.title, style]}
    {...props}
  />
);

/** A Feather icon. Screen readers skip it: its control carries the name. */
export const Glyph = ({ name, size = 22, color = 'ink', style }) => (
  <Feather
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[color]}
    style={style}
  />
);

const styles = StyleSheet.create({
  body: { fontSize: 16 },
  caption: { fontSize: 13 },
  title: { fontSize: 20 },
  centered: { maxWidth: '100%', textAlign: 'center' }
});
