/** The locale keys for an error, best first, as `t` takes them. */
export const refusalKeys = ({ code }) => [
  `refusals.${code}`,
  'refusals.unknown'
];
