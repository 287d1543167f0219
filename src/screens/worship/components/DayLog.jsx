import { faPeopleRoof } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import IconDisc from '../../../components/common/IconDisc';
import ListCard from '../../../components/common/ListCard';
import SectionTitle from '../../../components/common/SectionTitle';
import Text from '../../../components/common/Text';
import { ROUTES } from '../../../constants/routes.js';
import { useFormat } from '../../../context/useFormat.js';
import { nameOfSong } from '../../../rules/worship/songs.js';

/** What the family read, asked and sang on a day. */
const DayLog = ({ day, logs }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const held = logs
    .filter(log => log.date === day)
    .sort((a, b) => Date.parse(a.doneAt) - Date.parse(b.doneAt));

  return (
    <View className="gap-3">
      <SectionTitle title={format.day(day, 'full')} />
      {held.length === 0 && <Text tone="inkSoft">{t('worship.notHeld')}</Text>}
      {held.map(({ id, passage, question, song }) => (
        <ListCard
          key={id}
          leading={<IconDisc icon={faPeopleRoof} />}
          title={format.ref(passage)}
          detail={[question, nameOfSong(song, t)].filter(Boolean).join('\n')}
          detailLines={5}
          onPress={() => navigation.navigate(ROUTES.passage, { passage })}
        />
      ))}
    </View>
  );
};

export default DayLog;
