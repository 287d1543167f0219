import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Pending from '../../../components/common/Pending';
import SearchField from '../../../components/common/SearchField';
import Sheet from '../../../components/common/Sheet';
import Text from '../../../components/common/Text';
import { BLOCKABLE_CATEGORIES } from '../../../constants/focus.js';
import { useApp } from '../../../context/AppContext';
import TargetChoices from './TargetChoices';

const byLabel = (a, b) => a.label.localeCompare(b.label);

// Many apps name no category, so each category shows which apps it covers.
const categoriesOf = (apps, t) =>
  BLOCKABLE_CATEGORIES.map(name => ({
    target: `category:${name}`,
    label: t(`focus.categories.${name}`),
    detail: apps
      .filter(app => app.category === `category:${name}`)
      .map(app => app.label)
      .join(', '),
  }));

/** Android's apps and categories to choose from. */
const AppSheet = ({ targets, onChange, onClose }) => {
  const { t } = useTranslation();
  const { device } = useApp();
  const [search, setSearch] = useState('');
  const { data, error, refetch } = useQuery({
    queryKey: ['installedApps'],
    queryFn: async () => (await device.loadBlocker()).listApps(),
  });

  const matches = ({ label }) =>
    label.toLowerCase().includes(search.trim().toLowerCase());
  const apps = [...(data ?? [])].sort(byLabel);
  const categories = categoriesOf(apps, t).filter(
    ({ target, detail }) => detail || targets.includes(target),
  );
  const groups = [
    { title: t('focus.categoriesTitle'), choices: categories.filter(matches) },
    { title: t('focus.appsTitle'), choices: apps.filter(matches) },
  ].filter(({ choices }) => choices.length > 0);

  // An app that has been uninstalled has no row to untick, so it is dropped.
  const choose = chosen =>
    onChange(
      [...categories, ...apps]
        .map(({ target }) => target)
        .filter(target => chosen.includes(target)),
    );

  return (
    <Sheet
      title={t('focus.targets')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <SearchField
        label={t('focus.searchApps')}
        value={search}
        onChangeText={setSearch}
      />
      {(error || !data) && (
        <Pending error={error} onRetry={refetch} height={52} />
      )}
      {data && groups.length === 0 && (
        <Text tone="inkSoft">{t('focus.noApps')}</Text>
      )}
      {data &&
        groups.map(group => (
          <TargetChoices
            key={group.title}
            {...group}
            targets={targets}
            onChange={choose}
          />
        ))}
    </Sheet>
  );
};

export default AppSheet;
