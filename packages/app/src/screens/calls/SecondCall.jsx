import { useTranslation } from 'react-i18next';

import { OtherCall } from './OtherCall';
import { ActionButton, ButtonRow, IconButton } from '../../components/Controls';
import { consultationOf, isSteady } from '../../rules/callScreen';
import { useCalls } from '../../store/calls';
import { BAR_TEXT_SCALE } from '../../theme';

const ConsultationButtons = ({ caller, target, behindPin }) => {
  const { t } = useTranslation();
  const hangup = useCalls(state => state.hangup);
  const joinCalls = useCalls(state => state.joinCalls);
  return (
    <ButtonRow>
      <ActionButton
        kind="outlined"
        label={t('common.cancel')}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        disabled={!isSteady(caller)}
        onPress={() => hangup(target.id)}
      />
      <ActionButton
        label={t('calls.transfer.complete')}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        busy={caller.state === 'transferring'}
        onPress={behindPin(() => joinCalls(caller.id, target.id))}
      />
    </ButtonRow>
  );
};

/** The call behind this one, and how to finish a transfer between the two. */
export const SecondCall = ({ call, other, behindPin }) => {
  const { t } = useTranslation();
  const swapTo = useCalls(state => state.swapTo);
  const consultation = consultationOf([call, other]);
  return (
    <>
      <OtherCall call={other}>
        <IconButton
          icon="repeat"
          color="accent"
          label={t('calls.swap')}
          disabled={!isSteady(call)}
          onPress={() => swapTo(other.id)}
        />
      </OtherCall>
      {consultation && (
        <ConsultationButtons {...consultation} behindPin={behindPin} />
      )}
    </>
  );
};
