import { useFormat } from '../../context/useFormat.js';
import Sheet from '../common/Sheet';
import VerseActions from './VerseActions';

/** What can be done with a passage, wherever it is shown. */
const VerseMenu = ({ translation, passage, onClose }) => (
  <Sheet clear title={useFormat().ref(passage)} onClose={onClose}>
    <VerseActions
      translation={translation}
      passage={passage}
      onDone={onClose}
    />
  </Sheet>
);

export default VerseMenu;
