import { faBookOpen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Banner from '../../components/common/Banner';
import Grid from '../../components/common/Grid';
import Header from '../../components/common/Header';
import LongList from '../../components/common/LongList';
import Screen from '../../components/common/Screen';
import SectionTitle from '../../components/common/SectionTitle';
import Text from '../../components/common/Text';
import { useColumn } from '../../components/common/useColumn.js';
import { usePush } from '../../components/scripture/usePush.js';
import { ROUTES } from '../../constants/routes.js';
import { PERSONAS } from '../../constants/study.js';
import { useRecords } from '../../context/useRecords.js';
import PersonaCard from './components/PersonaCard';
import ThreadCard from './components/ThreadCard';

const newestFirst = (a, b) => (a.updatedAt < b.updatedAt ? 1 : -1);

const Study = () => {
  const { t } = useTranslation();
  const push = usePush();
  const { content } = useColumn('list');
  const threads = useRecords('studyThreads');

  const assistants = (
    <View className="gap-3 pb-3">
      <Banner
        tone="leaf"
        icon={faBookOpen}
        title={t('study.purpose')}
        text={t('study.caution')}
      />
      <SectionTitle title={t('study.choose')} />
      <Grid columns={1}>
        {PERSONAS.map(persona => (
          <PersonaCard
            key={persona}
            persona={persona}
            onPress={() => push(ROUTES.studyThread, { persona })}
          />
        ))}
      </Grid>
      <SectionTitle title={t('study.threads')} />
      {threads?.length === 0 && (
        <Text tone="inkSoft">{t('study.noThreads')}</Text>
      )}
    </View>
  );

  return (
    <Screen
      column="list"
      scrolls={false}
      header={<Header title={t('study.title')} />}
    >
      <LongList
        data={[...(threads ?? [])].sort(newestFirst)}
        keyExtractor={({ id }) => id}
        contentContainerStyle={content}
        ListHeaderComponent={assistants}
        renderItem={({ item }) => (
          <ThreadCard
            thread={item}
            onPress={() => push(ROUTES.studyThread, { id: item.id })}
          />
        )}
      />
    </Screen>
  );
};

export default Study;
