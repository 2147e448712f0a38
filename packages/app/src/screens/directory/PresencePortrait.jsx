import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useEmployee } from './useEmployee';
import { useIsConcealed } from '../../components/Layers';
import { Portrait } from '../../components/Portraits';
import { usePresence } from '../../store/presence';

const DOT_COLORS = {
  available: 'positive',
  on_call: 'busy',
  dnd: 'negative',
  offline: 'outline'
};

/** Follows a colleague for as long as the component is in view. */
const usePresenceState = id => {
  const follow = usePresence(state => state.follow);
  const hasAccount = useEmployee(id)?.hasAccount;
  const isFollowed = !useIsConcealed() && hasAccount;
  useEffect(
    () => (isFollowed ? follow(id) : undefined),
    [isFollowed, follow, id]
  );
  return usePresence(state => state.states[id]);
};

/** "Available", "On a call" and so on, or null while it is not known. */
export const usePresenceWord = employeeId => {
  const { t } = useTranslation();
  const state = usePresenceState(employeeId);
  return state ? t(`presence.${state}`) : null;
};

/** Screen readers skip it: put `usePresenceWord` in the row's name. */
export const PresencePortrait = ({ employeeId, ...props }) => (
  <Portrait dotColor={DOT_COLORS[usePresenceState(employeeId)]} {...props} />
);
