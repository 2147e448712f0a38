/** A phone's input grows by itself, and its Enter starts a new line. */
export const composerInputProps = ({ style }) => ({ style });
