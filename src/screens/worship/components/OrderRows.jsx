import {
  faBook,
  faBookBible,
  faBrain,
  faCircleQuestion,
  faMusic,
  faScroll,
} from '@fortawesome/free-solid-svg-icons';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import CardsRow from '../../../components/prayer/CardsRow';
import ChapterPicker from '../../../components/reader/header/ChapterPicker';
import { useFormat } from '../../../context/useFormat.js';
import { CHAPTERS, chapterOf } from '../../../rules/bible/references.js';
import { parseUnitRef } from '../../../rules/creeds/unitRefs.js';
import { NO_CATECHISM } from '../../../rules/worship/order.js';
import { nameOfSong } from '../../../rules/worship/songs.js';
import CatechismSheet from './CatechismSheet';
import MemoryVerseSheet from './MemoryVerseSheet';
import PlaceSheet from './PlaceSheet';
import SongSheet from './SongSheet';
import SongbookSheet from './SongbookSheet';

/** What the next worship holds. Each row changes its part. */
const OrderRows = ({ prefs, order, onChoose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(null);
  const onClose = () => setOpen(null);
  const { passage, catechism, songbook, song } = order;
  const moveIn = id => ref => onChoose({ places: { [id]: ref } });
  const numbered = ({ ref, question }) =>
    `${parseUnitRef(ref).number}. ${question}`;
  const row = (name, icon, detail) => (
    <Row
      icon={icon}
      label={t(`worship.parts.${name}`)}
      detail={detail}
      onPress={() => setOpen(name)}
    />
  );

  return (
    <>
      <RowGroup title={t('worship.place')}>
        {row('reading', faBookBible, format.ref(passage))}
        {row(
          'catechism',
          faScroll,
          catechism?.title ?? t('worship.noCatechism'),
        )}
        {catechism &&
          row('question', faCircleQuestion, numbered(catechism.present))}
        {row('verse', faBrain, format.ref(prefs.memoryVerse))}
        <CardsRow
          ids={prefs.cardIds}
          onChange={cardIds => onChoose({ cardIds })}
        />
        {row('songbook', faBook, t(`worship.songbooks.${songbook}`))}
        {row('song', faMusic, nameOfSong(song, t))}
      </RowGroup>
      {open === 'reading' && (
        <ChapterPicker
          chapter={chapterOf(passage)}
          chapters={CHAPTERS}
          onPick={chapter =>
            onChoose({ nextVerse: `${chapter}.1` }).then(onClose)
          }
          onClose={onClose}
        />
      )}
      {open === 'catechism' && (
        <CatechismSheet
          value={catechism?.id ?? NO_CATECHISM}
          onChange={id => onChoose({ catechism: id })}
          onClose={onClose}
        />
      )}
      {open === 'question' && catechism && (
        <PlaceSheet
          title={catechism.title}
          items={catechism.items}
          value={catechism.present.ref}
          labelOf={numbered}
          onChange={moveIn(catechism.id)}
          onClose={onClose}
        />
      )}
      {open === 'verse' && (
        <MemoryVerseSheet value={prefs.memoryVerse} onClose={onClose} />
      )}
      {open === 'songbook' && (
        <SongbookSheet
          value={songbook}
          onChange={id => onChoose({ songbook: id })}
          onClose={onClose}
        />
      )}
      {open === 'song' && (
        <SongSheet
          order={order}
          onChange={ref =>
            onChoose({ places: { [songbook]: ref }, pickedSong: ref })
          }
          onClose={onClose}
        />
      )}
    </>
  );
};

export default OrderRows;
