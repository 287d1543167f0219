import { faHeadphones } from '@fortawesome/free-solid-svg-icons';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Header from '../../components/common/Header';
import LongList from '../../components/common/LongList';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import Text from '../../components/common/Text';
import { useColumn } from '../../components/common/useColumn.js';
import { useApp } from '../../context/AppContext';
import { useNarrations } from '../../context/usePlayer.js';
import { booksOf } from '../../rules/listening/narrations.js';
import BookDownload from './components/BookDownload';

const AudioDownloads = () => {
  const { t } = useTranslation();
  const { narration } = useApp();
  const { content } = useColumn('list');
  const narrations = useNarrations();
  const { isPending, isError, refetch } = useQuery({
    queryKey: ['narration'],
    queryFn: () => narration.refresh().then(() => true),
  });
  const rows = (narrations ?? []).flatMap(entry =>
    booksOf(entry).map((recordings, order) => ({
      entry,
      recordings,
      isFirst: order === 0,
    })),
  );

  const renderRow = ({ item: { entry, recordings, isFirst } }) => (
    <View className="pb-2">
      {isFirst && (
        <View className="gap-1 py-3">
          <Text variant="section" level={2}>
            {entry.title}
          </Text>
          <Text variant="small" tone="inkSoft">
            {t('listening.downloads.about', { narrator: entry.narrator })}
          </Text>
        </View>
      )}
      <BookDownload id={entry.id} recordings={recordings} />
    </View>
  );

  return (
    <Screen
      column="list"
      scrolls={false}
      header={<Header title={t('listening.downloads.title')} />}
    >
      <LongList
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ entry, recordings }) => entry.id + recordings.book}
        contentContainerStyle={content}
        ListHeaderComponent={
          isError ? (
            <Banner
              text={t('listening.downloads.offline')}
              action={
                <Button
                  kind="amber"
                  compact
                  label={t('common.retry')}
                  onPress={refetch}
                />
              }
            />
          ) : null
        }
        ListEmptyComponent={
          isPending ? (
            <Skeleton />
          ) : (
            !isError && (
              <EmptyState
                icon={faHeadphones}
                title={t('listening.downloads.emptyTitle')}
                text={t('listening.downloads.emptyText')}
              />
            )
          )
        }
      />
    </Screen>
  );
};

export default AudioDownloads;
