import { useTextScale } from './textScale';
import { BAR_TEXT_SCALE } from '../theme';

export const useHasLargeText = () => useTextScale() > BAR_TEXT_SCALE;
