import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from './Controls';
import { themedStyles } from '../theme';

/**
 * `children(unlessSwiped)` draws the row. Wrap its press handlers in
 * `unlessSwiped`: a swipe with a mouse also ends in a press.
 */
export const SwipeToDelete = ({ id, onDelete, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeable = useRef(null);
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId === id;
  if (swipedId !== null && !isSwiped) setSwipedId(null);

  // A list hands this row's views on to other items.
  useEffect(() => {
    swipeable.current?.reset();
  }, [id]);

  // A gesture costs more than its row, so a list is first drawn without them.
  const isSettled = useDeferredValue(true, false);
  if (!isSettled) return children(onPress => onPress);

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <IconButton
          icon="trash-2"
          color="onFill"
          label={t('common.delete')}
          aria-hidden={!isSwiped}
          tabIndex={isSwiped ? 0 : -1}
          onPress={onDelete}
          style={styles.delete}
        />
      )}
    >
      {children(onPress => (isSwiped ? undefined : onPress))}
    </Swipeable>
  );
};

const useStyles = themedStyles(colors => ({
  delete: { width: 80, height: '100%', backgroundColor: colors.negative }
}));
