import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoiceSheet from '../../../components/common/ChoiceSheet';
import MenuPill from '../../../components/common/MenuPill';
import { joinWords } from '../../../rules/memory/words.js';

const OPENING_WORDS = 6;

/** Jumps between the parts of a long passage, which is learned over several days. */
const PartPicker = ({ steps, index, onGoTo }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const starts = steps.filter(step => step.kind === 'read');
  const { part } = steps[index];
  if (starts.length === 1 || part === undefined) {
    return null;
  }

  const options = starts.map((step, number) => ({
    value: number,
    label: t('memory.learn.part', { part: number + 1, parts: starts.length }),
    detail: `${joinWords(step.words.slice(0, OPENING_WORDS))}…`,
  }));

  return (
    <>
      <MenuPill label={options[part].label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          title={t('memory.learn.parts')}
          options={options}
          value={part}
          onChange={number => onGoTo(steps.indexOf(starts[number]))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default PartPicker;
