import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioList } from '../../components/Choices';
import { Dialog } from '../../components/Dialogs';
import { ControlKey } from '../../components/Keys';
import { useAudioRoute } from '../../store/audioRoute';

const HEADSET_ICONS = { bluetooth: 'bluetooth', wired: 'headphones' };

const RouteDialog = ({ routes, currentId, onSelect, onClose }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('telephony.audio')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <RadioList
        label={t('telephony.hearThrough')}
        options={routes.map(({ id, kind, name }) => ({
          value: id,
          label: name ?? t(`telephony.routes.${kind}`)
        }))}
        value={currentId}
        onChange={id => {
          onClose();
          onSelect(id);
        }}
      />
    </Dialog>
  );
};

/** Turns the loudspeaker on and off or, if there is more to choose, asks. */
export const SpeakerKey = () => {
  const { t } = useTranslation();
  const routes = useAudioRoute(state => state.routes);
  const currentId = useAudioRoute(state => state.currentId);
  const select = useAudioRoute(state => state.select);
  const [isChoosing, setIsChoosing] = useState(false);

  const kind = routes.find(route => route.id === currentId)?.kind;
  const isToggle =
    routes.length === 2 && routes.some(route => route.kind === 'speaker');
  const toggle = () => select(routes.find(route => route.id !== currentId).id);

  return (
    <>
      <ControlKey
        icon={(!isToggle && HEADSET_ICONS[kind]) || 'volume-2'}
        label={t('telephony.routes.speaker')}
        isOn={kind === 'speaker'}
        disabled={routes.length === 0}
        onPress={isToggle ? toggle : () => setIsChoosing(true)}
      />
      {isChoosing && (
        <RouteDialog
          routes={routes}
          currentId={currentId}
          onSelect={select}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
