import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import Header from './common/Header';
import Screen from './common/Screen';
import VaultSteps from './vault/VaultSteps';

/**
 * Goes round a screen of sealed content, and stands in for it until this device
 * has the key. `title`, `root` and `closes` are for its Header. `inline` leaves
 * out the frame, for use inside a screen or a sheet.
 */
const VaultGate = ({ inline, children, ...header }) => {
  const status = useStore(useApp().vault, state => state.status);

  if (status === 'unlocked') {
    return children;
  }
  return inline ? (
    <VaultSteps status={status} />
  ) : (
    <Screen column="form" header={<Header {...header} />}>
      <VaultSteps status={status} />
    </Screen>
  );
};

export default VaultGate;
