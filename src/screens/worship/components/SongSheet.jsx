import { useTranslation } from 'react-i18next';
import { nameOfSong } from '../../../rules/worship/songs.js';
import PlaceSheet from './PlaceSheet';

const SongSheet = ({ order: { songbook, songs, song }, ...props }) => {
  const { t } = useTranslation();

  return (
    <PlaceSheet
      title={t(`worship.songbooks.${songbook}`)}
      items={songs}
      value={song.ref}
      labelOf={item => nameOfSong(item, t)}
      {...props}
    />
  );
};

export default SongSheet;
