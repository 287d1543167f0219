import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useToday } from '../../../context/useCalendar.js';
import { listDue } from '../../../rules/memory/scheduler.js';
import CollectionEditor from './CollectionEditor';

const CollectionBar = ({ name, verses, onRename }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = listDue(verses, useToday()).length;
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Text variant="small" tone="inkSoft" className="grow px-1">
        {t('memory.total', { count: verses.length })}
      </Text>
      <Button
        kind="quiet"
        compact
        label={t('common.edit')}
        name={t('memory.collections.edit')}
        onPress={() => setIsEditing(true)}
      />
      {count > 0 && (
        <Button
          kind="secondary"
          compact
          label={t('memory.collections.review', { count })}
          onPress={() =>
            navigation.navigate(ROUTES.review, { collection: name })
          }
        />
      )}
      {isEditing && (
        <CollectionEditor
          name={name}
          onRename={onRename}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
};

export default CollectionBar;
