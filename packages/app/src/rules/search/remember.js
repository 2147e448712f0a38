/** Works a text out once. Several times quicker than lodash's memoize. */
export const remember = compute => {
  const known = new Map();
  return text => {
    let value = known.get(text);
    if (value === undefined) known.set(text, (value = compute(text)));
    return value;
  };
};
