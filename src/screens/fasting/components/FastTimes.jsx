import { useTranslation } from 'react-i18next';
import Banner from '../../../components/common/Banner';
import RowGroup from '../../../components/common/RowGroup';
import { useApp } from '../../../context/AppContext';
import { useFormat } from '../../../context/useFormat.js';
import { describeLength } from '../../../rules/fasting/describeLength.js';
import { faultInTimes, moveStart } from '../../../rules/fasting/plans.js';
import { lengthOf } from '../../../rules/fasting/timeline.js';
import MomentRow from './MomentRow';
import { FAST_ICONS } from './icons.js';

/** A fast's start and end, and a sentence that says what they come to. */
const FastTimes = ({ fast, onChange }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useApp();
  const fault = faultInTimes(fast);

  return (
    <>
      <RowGroup>
        <MomentRow
          label={t('fasting.starts')}
          value={fast.startsAt}
          onChange={startsAt =>
            onChange(moveStart(fast, startsAt, clock.timeZone()))
          }
        />
        <MomentRow
          label={t('fasting.ends')}
          value={fast.endsAt}
          onChange={endsAt => onChange({ endsAt })}
        />
      </RowGroup>
      {fault ? (
        <Banner tone="alarm" text={t(fault)} />
      ) : (
        <Banner
          tone="leaf"
          icon={FAST_ICONS[fast.kind]}
          text={t([`fasting.summary.${fast.kind}`, 'fasting.summary.once'], {
            length: describeLength(lengthOf(fast), t),
            weekday: format.moment(fast.startsAt, 'weekday'),
          })}
        />
      )}
    </>
  );
};

export default FastTimes;
