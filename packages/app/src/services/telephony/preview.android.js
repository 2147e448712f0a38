import {
  allowScreenCaptureAsync,
  preventScreenCaptureAsync
} from 'expo-screen-capture';
import uniqueId from 'lodash/uniqueId';

let key = null;

/**
 * The flag belongs to the window, which Android may replace while we run on.
 * The library ignores a key that it has seen, so each request brings a new one.
 */
export const coverPreview = async isCovered => {
  const previous = key;
  key = isCovered ? uniqueId('preview') : null;
  await Promise.all([
    key && preventScreenCaptureAsync(key),
    previous && allowScreenCaptureAsync(previous)
  ]);
};
