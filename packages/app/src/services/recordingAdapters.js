import { recordingFiles } from './recordingFiles';
import { openPlayer } from './recordingPlayer';

export const createRecordingAdapters = () => ({ recordingFiles, openPlayer });
