import { useTranslation } from 'react-i18next';
import Header from '../../components/common/Header';
import Screen from '../../components/common/Screen';
import { useColumn } from '../../components/common/useColumn.js';
import Paragraph from '../../components/reader/study/Paragraph';
import StudyList from '../../components/reader/study/StudyList';
import PassageChips from '../../components/scripture/PassageChips';
import { useInstalledPacks } from '../../context/useLibrary.js';

/** An article of a dictionary or a topical index, with the passages that it cites. */
const Article = ({
  route: {
    params: { id, term },
  },
}) => {
  const { t } = useTranslation();
  const { content } = useColumn('reading');
  const pack = useInstalledPacks()[id];

  const renderParagraph = ({ kind, text, refs }) => (
    <>
      <Paragraph kind={kind} text={text} />
      <PassageChips passages={[...new Set(refs)]} />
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
