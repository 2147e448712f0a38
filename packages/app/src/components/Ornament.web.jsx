import { Body } from './Typography';

const RULE = '[data-ornament]::before { content: attr(data-ornament) }';

/** Drawn by CSS, so that it is not found, copied or taken for a control's label. */
export const Ornament = ({ text, ...props }) => (
  <>
    <style href="ornament" precedence="default">
      {RULE}
    </style>
    <Body
      aria-hidden
      allowFontScaling={false}
      dataSet={{ ornament: text }}
      {...props}
    />
  </>
);
