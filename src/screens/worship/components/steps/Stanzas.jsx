import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../../components/common/Text';
import SongLines from './SongLines';

const Stanzas = ({ song, variant }) => {
  const { t } = useTranslation();
  const tunes =
    song.tunes.length > 0 &&
    t('worship.tune', { names: song.tunes.join(', ') });

  return (
    <>
      <View className="gap-1">
        <Text variant="title" level={2} lang="en">
          {song.title}
        </Text>
        <Text variant="small" tone="inkSoft">
          {[song.credit, tunes, song.metre].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {song.stanzas.map((stanza, index) => (
        <Fragment key={index}>
          <SongLines
            label={index + 1}
            text={stanza}
            variant={variant}
            lang="en"
          />
          {song.chorus && (
            <SongLines
              isResponse
              label={t('worship.chorus')}
              text={song.chorus}
              variant={variant}
              lang="en"
            />
          )}
        </Fragment>
      ))}
    </>
  );
};

export default Stanzas;
