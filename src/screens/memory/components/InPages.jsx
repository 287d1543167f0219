import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';

const PAGE_SIZE = 30;

/** Draws the first of many `items` with `render`, and more on request. */
const InPages = ({ items, render }) => {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(PAGE_SIZE);

  return (
    <View className="gap-2">
      {items.slice(0, limit).map(render)}
      {items.length > limit && (
        <Button
          kind="quiet"
          label={t('memory.showMore', { count: items.length - limit })}
          onPress={() => setLimit(limit * 2)}
        />
      )}
    </View>
  );
};

export default InPages;
