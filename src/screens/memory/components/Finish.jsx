import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/common/Button';
import Header from '../../../components/common/Header';
import IconDisc from '../../../components/common/IconDisc';
import Ring from '../../../components/common/Ring';
import Screen from '../../../components/common/Screen';
import Text from '../../../components/common/Text';

/** The end of a round, a lesson or a game: a ring that closes. Its child is the button that goes on. */
const Finish = ({ icon, title, text, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [progress, setProgress] = useState(0);
  useEffect(() => setProgress(1), []);

  return (
    <Screen
      column="form"
      header={<Header closes />}
      footer={
        <>
          {children}
          <Button
            kind={children ? 'quiet' : 'main'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <View className="grow items-center justify-center gap-2 pb-10">
        <Ring size={180} progress={progress}>
          <IconDisc icon={icon} size={120} />
        </Ring>
        <Text variant="title" level={1} className="mt-6 text-center">
          {title}
        </Text>
        <Text tone="inkSoft" className="text-center">
          {text}
        </Text>
      </View>
    </Screen>
  );
};

export default Finish;
