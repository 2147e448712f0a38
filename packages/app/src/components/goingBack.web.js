// Makes the browser's Back work as Android's does. React Navigation's linking
// would change the screens under a call, a sheet or the lock. History entries
// hold only a depth, so none can reveal or reopen anything.
import { useEffect, useEffectEvent } from 'react';

import { useIsConcealed } from './Layers';

// Everything that is open, with the newest last.
const steps = [];
const topStep = () => steps.findLast(step => step.isInView());

const currentDepth = () => history.state?.depth ?? 0;
let lastDepth = currentDepth();

// One entry a step, since browsers skip those added between two presses of Back.
const addEntries = () => {
  for (let depth = currentDepth() + 1; depth <= steps.length; depth++) {
    history.pushState({ depth }, '');
  }
  lastDepth = currentDepth();
};

addEventListener('popstate', () => {
  // A phone link arrives in the fragment, as a new entry.
  const wentBack = currentDepth() < lastDepth && !location.hash;
  lastDepth = currentDepth();
  if (!wentBack) return;
  const step = topStep();
  // What was closed in another way has left its entry behind.
  if (!step) return history.back();
  step.close();
  // The step may stay, or ask a question first.
  setTimeout(addEntries);
});

// Before a Modal hears it, closes, and lays the next step bare.
addEventListener(
  'keyup',
  ({ key }) => key === 'Escape' && topStep()?.byEscape && topStep().close(),
  { capture: true }
);

const useStep = (onBack, byEscape) => {
  const isConcealed = useIsConcealed();
  const isInView = useEffectEvent(() => !isConcealed);
  const close = useEffectEvent(() => onBack());
  const isOpen = Boolean(onBack);
  useEffect(() => {
    if (!isOpen) return;
    const step = { isInView: () => isInView(), close: () => close(), byEscape };
    steps.push(step);
    addEntries();
    return () => steps.splice(steps.indexOf(step), 1);
  }, [isOpen, byEscape]);
};

export const useBackKey = onBack => useStep(onBack, true);
export const useBrowserBack = onBack => useStep(onBack, false);
