import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/useFormat.js';
import ChoiceRow from '../../common/ChoiceRow';
import { useReaderPrefs } from '../useReaderPrefs.js';
import Paragraph from './Paragraph';
import StudyList from './StudyList';
import { useCommentaries } from './useCommentaries.js';

const Commentary = ({ verse }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [prefs, remember] = useReaderPrefs();
  const packs = useCommentaries(verse);
  const { id, title: name } =
    packs.find(pack => pack.id === prefs?.commentary) ?? packs[0];

  const read = async library =>
    (await library.readCommentary(id, verse)).flatMap(
      ({ paragraphs, ...section }) => [section, ...paragraphs],
    );

  return (
    <StudyList
      key={id}
      packId={id}
      queryKey={['commentary', verse]}
      read={read}
      header={
        name && (
          <ChoiceRow
            label={t('bible.study.commentary')}
            options={packs.map(pack => ({ value: pack.id, label: pack.title }))}
            value={id}
            onChange={commentary => remember({ commentary })}
          />
        )
      }
      emptyText={t('bible.study.noComment')}
      renderItem={({ kind, text, ref, title }) =>
        kind ? (
          <Paragraph kind={kind} text={text} />
        ) : (
          <Paragraph
            kind="section"
            text={[format.ref(ref), title].filter(Boolean).join(' · ')}
          />
        )
      }
    />
  );
};

export default memo(Commentary);
