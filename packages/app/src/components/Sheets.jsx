import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Controls';
import { TitleHeader } from './Headers';
import { useIsConcealed } from './Layers';
import { useHeldFocus, useReturnedFocus } from './focus';
import { useBackKey } from './goingBack';
import { size, themedStyles } from '../theme';

// The library's own spring comes to rest long after the sheet has gone.
const SLIDE = { duration: 250 };

const UNSPOKEN = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null
};

const Scrim = ({ style, ...props }) => (
  <BottomSheetBackdrop
    {...props}
    {...UNSPOKEN}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={1}
    style={[style, useStyles().scrim]}
  />
);

/**
 * A bottom sheet, shown while mounted. A RowList inside it needs `inSheet`, and
 * inputs must be SheetInput.
 */
export const Sheet = ({ title, height = '85%', onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheet = useRef(null);
  const isConcealed = useIsConcealed();
  const holdFocus = useHeldFocus();

  useReturnedFocus();
  useBackKey(onClose);
  useEffect(() => {
    Keyboard.dismiss();
    sheet.current.present();
  }, []);
  // It is drawn outside its screen, so it would stay over the next one.
  useEffect(() => {
    if (isConcealed) onClose();
  }, [isConcealed, onClose]);

  return (
    <BottomSheetModal
      ref={sheet}
      {...UNSPOKEN}
      snapPoints={[height]}
      enableDynamicSizing={false}
      keyboardBehavior="extend"
      topInset={insets.top}
      handleComponent={null}
      backgroundComponent={null}
      backdropComponent={Scrim}
      animationConfigs={SLIDE}
      style={{ marginHorizontal: Math.max(0, width - size.list) / 2 }}
      onDismiss={onClose}
    >
      <View
        ref={holdFocus}
        role="dialog"
        aria-modal
        aria-label={title}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <TitleHeader title={title}>
          <IconButton icon="x" label={t('common.close')} onPress={onClose} />
        </TitleHeader>
        {children}
      </View>
    </BottomSheetModal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flex: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.page
  }
}));
