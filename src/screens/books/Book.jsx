import { faBookmark, faPen, faPlus } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import GoneScreen from '../../components/common/GoneScreen';
import Header from '../../components/common/Header';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import { ROUTES } from '../../constants/routes.js';
import { useBookReading } from '../../context/useBooks.js';
import { useLayout } from '../../context/useLayout.js';
import BookActions from './components/BookActions';
import BookSummary from './components/BookSummary';
import History from './components/History';
import PeriodProgress from './components/PeriodProgress';
import SessionSheet from './components/SessionSheet';

const Book = ({ route }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { id } = route.params;
  const reading = useBookReading(id);
  const [sheet, setSheet] = useState(null);

  if (!reading) {
    return (
      <GoneScreen
        heading={t('books.title')}
        isLoading={reading === undefined}
        icon={faBookmark}
        title={t('books.goneTitle')}
        text={t('books.goneText')}
      />
    );
  }
  const column = isWide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <Screen
      column={isWide ? 'page' : 'list'}
      header={
        <Header>
          <IconButton
            icon={faPen}
            label={t('books.edit')}
            onPress={() => navigation.navigate(ROUTES.bookEditor, { id })}
          />
        </Header>
      }
    >
      <View className={isWide ? 'flex-row gap-6' : 'gap-3'}>
        <View className={column}>
          <BookSummary reading={reading} />
          {!reading.finishedOn && (
            <>
              <Card large>
                <PeriodProgress reading={reading} />
              </Card>
              <Button
                icon={faPlus}
                label={t('books.log')}
                onPress={() => setSheet({})}
              />
            </>
          )}
        </View>
        <View className={column}>
          <History reading={reading} onOpen={setSheet} />
          <BookActions reading={reading} />
        </View>
      </View>
      {sheet && (
        <SessionSheet
          reading={reading}
          {...sheet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

export default Book;
