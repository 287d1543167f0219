import { ROUTES } from '../../constants/routes.js';
import { lazyScreen } from '../lazyScreen';

const RISES = { animation: 'slide_from_bottom' };

export const root = {
  [ROUTES.devotionalListen]: lazyScreen(
    'listen/:date/:part',
    () => import('../../screens/listening/DevotionalListen'),
    RISES,
  ),
  [ROUTES.verseRadio]: lazyScreen(
    'radio',
    () => import('../../screens/listening/VerseRadio'),
  ),
  [ROUTES.radioPlayer]: lazyScreen(
    'radio/playing',
    () => import('../../screens/listening/RadioPlayer'),
    RISES,
  ),
  [ROUTES.recordVoice]: lazyScreen(
    'record/:id',
    () => import('../../screens/listening/RecordVoice'),
  ),
  [ROUTES.audioDownloads]: lazyScreen(
    'audio',
    () => import('../../screens/listening/AudioDownloads'),
  ),
};
