import { faChevronRight, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Icon from '../../../components/common/Icon';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import { ROUTES } from '../../../constants/routes.js';
import Cover from './Cover';
import PeriodProgress from './PeriodProgress';
import SessionSheet from './SessionSheet';

const ScheduledBook = ({ reading }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isLogging, setIsLogging] = useState(false);
  const { id, title, author } = reading.book;

  return (
    <Card large className="grow gap-3">
      <Touchable
        onPress={() => navigation.navigate(ROUTES.book, { id })}
        className="flex-row items-center gap-3 rounded-xl"
      >
        <Cover title={title} />
        <View className="flex-1">
          <Text variant="section">{title}</Text>
          {Boolean(author) && (
            <Text variant="small" tone="inkSoft">
              {author}
            </Text>
          )}
        </View>
        <Icon icon={faChevronRight} size={14} tone="inkFaint" />
      </Touchable>
      <PeriodProgress reading={reading} />
      {!reading.finishedOn && (
        <Button
          compact
          kind="secondary"
          icon={faPlus}
          label={t('books.log')}
          name={t('books.logFor', { title })}
          className="-mb-1.5 mt-auto"
          onPress={() => setIsLogging(true)}
        />
      )}
      {isLogging && (
        <SessionSheet reading={reading} onClose={() => setIsLogging(false)} />
      )}
    </Card>
  );
};

export default ScheduledBook;
