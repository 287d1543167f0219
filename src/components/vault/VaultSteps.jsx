import { useEffect } from 'react';
import { useApp } from '../../context/AppContext';
import NoteCode from './NoteCode';
import SetUpVault from './SetUpVault';
import UnlockVault from './UnlockVault';

const STEPS = { new: SetUpVault, unnoted: NoteCode, locked: UnlockVault };

const VaultSteps = ({ status }) => {
  const { vault } = useApp();
  const Step = STEPS[status];

  // Offline, the step last known stands, and its button reports the failure.
  useEffect(() => {
    vault.refresh().catch(() => {});
  }, [vault]);

  return <Step />;
};

export default VaultSteps;
