import {
  faBookBible,
  faBrain,
  faShieldHalved,
} from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import SkyScene from '../../components/SkyScene';
import Button from '../../components/common/Button';
import Icon from '../../components/common/Icon';
import Pager from '../../components/common/Pager';
import Text from '../../components/common/Text';
import { useColumn } from '../../components/common/useColumn.js';
import { ROUTES } from '../../constants/routes.js';
import { SKY } from '../../constants/tokens.js';
import { useApp } from '../../context/AppContext';
import { useLayout } from '../../context/useLayout.js';
import LanguagePill from './components/LanguagePill';
import PageDots from './components/PageDots';

const PAGES = Object.entries({
  read: faBookBible,
  remember: faBrain,
  private: faShieldHalved,
});

// In a lower window the picture would push the words onto the bright horizon.
const PICTURE_FROM_HEIGHT = 700;
const HEADER_HEIGHT = 56;

const Welcome = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useApp();
  const { clearance, height, isShort, isCramped } = useLayout();
  const { sides, content } = useColumn('form');
  const [page, setPage] = useState(0);
  // Large text scrolls before it reaches the bright horizon.
  const darkSky = height * SKY.stops[2] - clearance.top - HEADER_HEIGHT;

  useEffect(() => {
    if (session.getState().endedFor) {
      navigation.navigate(ROUTES.signIn);
    }
  }, [navigation, session]);

  const drawPage = (name, icon) => (
    <ScrollView tabIndex={0} style={isCramped && { maxHeight: darkSky }}>
      <View className={`gap-3 ${isShort ? 'pt-2' : 'pt-8'}`} style={sides}>
        {height >= PICTURE_FROM_HEIGHT && !isCramped && (
          <View className="mb-2 h-16 w-16 items-center justify-center rounded-2xl bg-groveTrack">
            <Icon icon={icon} size={28} tone="white" />
          </View>
        )}
        <Text
          variant={isShort || isCramped ? 'title' : 'display'}
          tone="white"
          level={2}
        >
          {t(`auth.welcome.${name}.title`)}
        </Text>
        <Text tone="white">{t(`auth.welcome.${name}.text`)}</Text>
      </View>
    </ScrollView>
  );

  return (
    <SkyScene>
      <View
        className="flex-row items-center justify-between"
        style={[sides, { paddingTop: clearance.top + 8 }]}
      >
        <Text variant="heading" tone="white" level={1}>
          {t('common.appName')}
        </Text>
        <LanguagePill />
      </View>
      <Pager count={PAGES.length} page={page} onChange={setPage}>
        {index => drawPage(...PAGES[index])}
      </Pager>
      <View className="gap-1" style={content}>
        <PageDots count={PAGES.length} page={page} onChange={setPage} />
        <Button
          kind="white"
          label={t('auth.createAccount')}
          onPress={() => navigation.navigate(ROUTES.createAccount)}
        />
        <Button
          kind="quietWhite"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate(ROUTES.signIn)}
        />
      </View>
    </SkyScene>
  );
};

export default Welcome;
