import {
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync
} from 'expo-screen-capture';

const FULL_BLUR = 1;

let wasCovered = false;

export const coverPreview = async isCovered => {
  // The library would add its observers once more.
  if (isCovered === wasCovered) return;
  wasCovered = isCovered;
  if (isCovered) await enableAppSwitcherProtectionAsync(FULL_BLUR);
  else await disableAppSwitcherProtectionAsync();
};
