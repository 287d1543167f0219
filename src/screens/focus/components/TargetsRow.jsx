import { faTableCellsLarge } from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import { useApp } from '../../../context/AppContext';
import { countTargets } from '../../../rules/focus/blockRule.js';
import AppSheet from './AppSheet';

/** Opens Screen Time's picker on iOS, and our own list on Android. */
const TargetsRow = ({ targets, whenAllowed, onChange }) => {
  const { t } = useTranslation();
  const { device, focus } = useApp();
  const [isListOpen, setIsListOpen] = useState(false);
  const counts = countTargets(targets).map(({ kind, count }) =>
    t(`focus.counts.${kind}`, { count }),
  );

  const pickWithSystem = async () => {
    const blocker = await device.loadBlocker();
    const picked = await blocker.pickTargets({
      targets,
      title: t('focus.targets'),
      cancel: t('common.cancel'),
      done: t('common.done'),
    });
    onChange(picked ?? targets);
  };

  const open = () =>
    focus.getState().system === 'screenTime'
      ? whenAllowed(pickWithSystem)
      : setIsListOpen(true);

  return (
    <>
      <Row
        icon={faTableCellsLarge}
        label={t('focus.targets')}
        detail={counts.join(' · ') || t('focus.noTargets')}
        onPress={open}
      />
      {isListOpen && (
        <AppSheet
          targets={targets}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};

export default TargetsRow;
