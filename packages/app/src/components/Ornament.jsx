import { Body } from './Typography';

/** Letters that are a picture, such as initials: never spoken or scaled. */
export const Ornament = ({ text, ...props }) => (
  <Body aria-hidden allowFontScaling={false} {...props}>
    {text}
  </Body>
);
