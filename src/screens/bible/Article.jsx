import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/common/Chip';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useColumn } from '../../components/common/useColumn.js';
import Paragraph from '../../components/reader/study/Paragraph';
import StudyList from '../../components/reader/study/StudyList';
import { usePush } from '../../components/scripture/usePush.js';
import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import { useInstalledPacks } from '../../context/useLibrary.js';

/** An article of a dictionary or a topical index, with the passages that it cites. */
const Article = ({
  route: {
    params: { id, term },
  },
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const push = usePush();
  const { content } = useColumn('reading');
  const pack = useInstalledPacks()[id];

  const renderParagraph = ({ kind, text, refs }) => (
    <>
      <Paragraph kind={kind} text={text} />
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set(refs)].map(passage => (
          <Chip
            key={passage}
            tone="leaf"
            label={format.ref(passage)}
            onPress={() => push(ROUTES.passage, { passage })}
          />
        ))}
      </View>
    </>
  );

  return (
    <Screen
      column="list"
      scrolls={false}
      header={<Header overline={pack?.title} title={term} />}
    >
      <StudyList
        packId={id}
        queryKey={['article', term]}
        read={async library =>
          (await library.readArticle(id, term))?.paragraphs ?? []
        }
        emptyText={t('bible.noArticle')}
        renderItem={renderParagraph}
        padding={content}
      />
    </Screen>
  );
};

export default Article;
