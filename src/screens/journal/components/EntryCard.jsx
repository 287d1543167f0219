import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import Card from '../../../components/common/Card';
import Grid from '../../../components/common/Grid';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { ROUTES } from '../../../constants/routes.js';
import { useFormat } from '../../../context/useFormat.js';
import { monthOf } from '../../../rules/days.js';
import { excerptOf } from '../../../rules/journal/excerpt.js';
import { PHOTOS_PER_ENTRY } from '../../../rules/journal/photos.js';
import Thumbnail from './Thumbnail';

const EntryCard = ({ entry, query, dateStyle = 'full' }) => {
  const navigation = useNavigation();
  const format = useFormat();
  const { id, date, prompt, body, photoKeys } = entry;

  return (
    <Card flush>
      <Touchable
        onPress={() =>
          navigation.navigate(ROUTES.journalEntry, { id, month: monthOf(date) })
        }
        className="gap-1 rounded-2xl p-4"
      >
        <Text variant="overline" tone="leaf">
          {format.day(date, dateStyle)}
        </Text>
        {Boolean(prompt) && (
          <Text variant="small" tone="inkSoft" numberOfLines={2}>
            {prompt}
          </Text>
        )}
        {Boolean(body) && (
          <Text numberOfLines={3}>{excerptOf(body, query)}</Text>
        )}
        {photoKeys.length > 0 && (
          <View className="mt-2">
            <Grid fixed columns={PHOTOS_PER_ENTRY}>
              {photoKeys.map((key, index) => (
                <Thumbnail key={key} mediaKey={key} number={index + 1} />
              ))}
            </Grid>
          </View>
        )}
      </Touchable>
    </Card>
  );
};

export default memo(EntryCard);
