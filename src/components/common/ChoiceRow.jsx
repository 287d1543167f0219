import { useState } from 'react';
import ChoiceSheet from './ChoiceSheet';
import Row from './Row';

/** A row that shows the chosen option and opens a sheet of the others. */
const ChoiceRow = ({ icon, label, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Row
        icon={icon}
        label={label}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ChoiceRow;
