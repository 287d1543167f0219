import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Banner from '../../../components/common/Banner';
import Button from '../../../components/common/Button';
import RowGroup from '../../../components/common/RowGroup';
import Screen from '../../../components/common/Screen';
import { useApp } from '../../../context/AppContext';
import BreakRows from './BreakRows';
import RuleSummary from './RuleSummary';
import ScheduleRows from './ScheduleRows';
import SiteList from './SiteList';
import TargetsRow from './TargetsRow';
import { useRuleForm } from './useRuleForm.js';

const RuleForm = ({ header }) => {
  const { t } = useTranslation();
  const { rule, system, permission } = useStore(useApp().focus);
  const form = useRuleForm(rule);
  const { values, change } = form;
  const { whenAllowed, hasAsked } = form.permission;
  const isAllowed = permission === 'granted';
  const isOn = rule.enabled && isAllowed;
  const isRefused =
    !isAllowed && (permission === 'denied' || hasAsked || rule.enabled);

  const footer =
    isOn && !form.isUnsaved ? (
      <Button
        kind="secondary"
        label={t('focus.turnOff')}
        onPress={form.turnOff}
      />
    ) : (
      <Button
        label={t(isOn ? 'focus.saveChanges' : 'focus.turnOn')}
        onPress={form.submit}
      />
    );

  return (
    <Screen column="list" header={header} footer={footer}>
      {isRefused ? (
        <Banner
          title={t('focus.permission.title')}
          text={t(`focus.permission.${system}`)}
          action={
            <Button
              compact
              kind="amber"
              label={t('focus.permission.allow')}
              onPress={whenAllowed}
            />
          }
        />
      ) : (
        <RuleSummary rule={rule} isOn={isOn} />
      )}
      <RowGroup title={t('focus.what')}>
        <TargetsRow
          targets={values.targets}
          whenAllowed={whenAllowed}
          onChange={targets => change({ targets })}
        />
        <SiteList
          domains={values.domains}
          typed={form.site}
          onType={form.typeSite}
          onAdd={form.addSite}
          onChange={domains => change({ domains })}
        />
      </RowGroup>
      <ScheduleRows
        schedule={values.schedule}
        onChange={schedule => change({ schedule })}
      />
      <BreakRows values={values} onChange={change} />
      {rule.enabled && (form.isUnsaved || !isAllowed) && (
        <Button
          kind="quiet"
          label={t('focus.turnOff')}
          onPress={form.turnOff}
        />
      )}
      {form.waitSheet}
      {form.permission.sheet}
    </Screen>
  );
};

export default RuleForm;
