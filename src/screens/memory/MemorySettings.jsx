import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { usePrefs, useRecords } from '../../context/useRecords.js';
import RoutineRows from './components/RoutineRows';

const MemorySettings = () => {
  const { t } = useTranslation();
  const toast = useToast();
  const { memory } = useApp();
  const prefs = usePrefs('memoryPrefs');
  const count = useRecords('memoryVerses')?.filter(
    ({ pattern, accuracyGoal }) =>
      prefs &&
      (pattern !== prefs.pattern || accuracyGoal !== prefs.accuracyGoal),
  ).length;

  const applyToAll = () =>
    memory
      .applyDefaultsToAll()
      .then(
        undo => toast.undoable(t('memory.settings.applied', { count }), undo),
        toast.error,
      );

  return (
    <Screen
      column="list"
      header={<Header title={t('memory.settings.title')} />}
    >
      {prefs && (
        <RoutineRows
          title={t('memory.settings.forNewVerses')}
          routine={prefs}
          onChange={fields => memory.setPrefs(fields).catch(toast.error)}
        />
      )}
      {count > 0 && (
        <Button
          kind="secondary"
          label={t('memory.settings.apply', { count })}
          onPress={applyToAll}
          className="mt-3"
        />
      )}
    </Screen>
  );
};

export default MemorySettings;
