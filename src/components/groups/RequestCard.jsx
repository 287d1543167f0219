import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ROUTES } from '../../constants/routes.js';
import { useFormat } from '../../context/useFormat.js';
import Banner from '../common/Banner';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Text from '../common/Text';
import AuthorActions from './AuthorActions';
import MemberActions from './MemberActions';
import { useIsNew } from './useGroups.js';

const MOST_NAMES = 3;

/** `isOnCard` is for a request shown beside the card that was saved from it. */
const RequestCard = ({ request, isOnCard }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isNew = useIsNew(request);
  const { content, isMine, prayedBy } = request;
  const Actions = isMine ? AuthorActions : MemberActions;
  const origin = [
    isMine ? t('groups.you') : request.authorName,
    request.groupName,
    format.moment(request.sharedAt, 'short'),
  ];

  return (
    <Card className="gap-2 pb-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="small" tone="inkSoft" className="shrink grow">
          {[...new Set(origin)].filter(Boolean).join(' · ')}
        </Text>
        {isNew && <Chip tone="onFill" label={t('groups.new')} />}
      </View>
      {request.isUnreadable && <Banner text={t('vault.errors.unreadable')} />}
      {content && (
        <>
          <Text variant="section">{content.title}</Text>
          {Boolean(content.body) && <Text selectable>{content.body}</Text>}
          {content.verseRefs.length > 0 && (
            <View className="-my-1 flex-row flex-wrap gap-x-2">
              {content.verseRefs.map(passage => (
                <Chip
                  key={passage}
                  label={format.ref(passage)}
                  onPress={() =>
                    navigation.navigate(ROUTES.passage, { passage })
                  }
                />
              ))}
            </View>
          )}
          {content.updates.map(({ text, date, isAnswer }, index) => (
            <View
              key={index}
              className={`gap-1 rounded-xl p-3 ${isAnswer ? 'bg-wash' : 'bg-well'}`}
            >
              <Text variant="overline" tone={isAnswer ? 'leaf' : 'inkSoft'}>
                {t(isAnswer ? 'groups.answered' : 'groups.update')} ·{' '}
                {format.day(date)}
              </Text>
              {Boolean(text) && <Text selectable>{text}</Text>}
            </View>
          ))}
        </>
      )}
      {prayedBy.length > 0 && (
        <Text variant="small" tone="inkSoft">
          {t(
            prayedBy.length > MOST_NAMES
              ? 'groups.prayedByMany'
              : 'groups.prayedBy',
            {
              count: prayedBy.length,
              names: prayedBy.join(', '),
            },
          )}
        </Text>
      )}
      {(content || isMine) && (
        <View className="flex-row flex-wrap">
          <Actions key={request.id} request={request} isOnCard={isOnCard} />
        </View>
      )}
    </Card>
  );
};

export default RequestCard;
