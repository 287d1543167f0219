import { dequal } from 'dequal/lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockingWait } from '../../../components/focus/useBlockingWait';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { useDraft } from '../../../context/useDraft.js';
import { checkRule, mayLoosen } from '../../../rules/focus/blockRule.js';
import { addDomains } from '../../../rules/focus/domains.js';
import { usePermission } from './usePermission';

const choicesOf = ({ id, enabled, ...choices }) => choices;

/** The Focus screen's unsaved choices, and the steps between them and a saved rule. */
export const useRuleForm = rule => {
  const { t } = useTranslation();
  const toast = useToast();
  const { focus } = useApp();
  const { afterWait, waitSheet } = useBlockingWait();
  const permission = usePermission();
  const [values, setValues] = useState(choicesOf(rule));
  const [site, setSite] = useState({ text: '' });
  const dirty = !dequal(values, choicesOf(rule));
  useDraft('focus', { values, dirty, setValues });

  /** Moves what is typed into the list, and gives the choices unless it is refused. */
  const addSite = () => {
    try {
      const next = {
        ...values,
        domains: addDomains(values.domains, site.text),
      };
      setValues(next);
      setSite({ text: '' });
      return next;
    } catch (error) {
      setSite({ ...site, error });
      return null;
    }
  };

  const turnOn = choices =>
    permission.whenAllowed(async () => {
      await focus.turnOn(choices);
      toast.success(t(rule.enabled ? 'focus.saved' : 'focus.isOn'));
    });

  const submit = async () => {
    const choices = addSite();
    if (!choices) {
      return toast.show({ kind: 'error', text: t('focus.errors.checkSite') });
    }
    checkRule(choices);
    return mayLoosen(rule, choices)
      ? afterWait(t('common.save'), () => turnOn(choices))
      : turnOn(choices);
  };

  return {
    values,
    site,
    permission,
    waitSheet,
    isUnsaved: dirty || site.text !== '',
    change: fields => setValues(present => ({ ...present, ...fields })),
    typeSite: text => setSite({ text }),
    addSite,
    submit: () => submit().catch(toast.error),
    turnOff: () =>
      afterWait(t('focus.turnOff'), () => focus.turnOff().catch(toast.error)),
  };
};
