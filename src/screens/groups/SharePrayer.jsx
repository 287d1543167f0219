import { faShareNodes } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import Field from '../../components/common/Field';
import FormScreen from '../../components/common/FormScreen';
import Header from '../../components/common/Header';
import AddGroup from '../../components/groups/AddGroup';
import { useGroups } from '../../components/groups/useGroups.js';
import CardGate from '../../components/prayer/CardGate';
import { useShareText } from '../../components/useShareText.js';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useDraft } from '../../context/useDraft.js';
import { useForm } from '../../context/useForm.js';
import { useFormat } from '../../context/useFormat.js';
import { Refusal } from '../../rules/Refusal.js';
import { typedTitle } from '../../rules/fields.js';
import { sharedText } from '../../rules/groups/requests.js';

const schema = z.object({
  groupId: z.string().nullable(),
  title: typedTitle,
  body: sharedText,
});

const ShareForm = ({ card }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const toast = useToast();
  const shareText = useShareText();
  const { share } = useApp().groups;
  const groups = useGroups().groups ?? [];
  const form = useForm({
    schema,
    initialValues: { groupId: null, title: card.title, body: card.body },
    onSubmit: async ({ groupId, ...words }) => {
      const group = groups.find(({ id }) => id === groupId);
      if (!group) {
        throw new Refusal('groups.errors.chooseGroup');
      }
      await share(groupId, { ...card, ...words });
      await draft.discard();
      toast.success(t('groups.shared'));
      if (group.members.length > 1) {
        navigation.goBack();
      } else {
        navigation.replace(ROUTES.group, { id: groupId });
      }
    },
  });
  const draft = useDraft(`share/${card.id}`, form);
  const choose = id => form.setFieldValue('groupId', id);

  const sendPlain = () =>
    shareText(
      [form.values.title, form.values.body, ...card.verseRefs.map(format.ref)]
        .filter(Boolean)
        .join('\n'),
    );

  return (
    <FormScreen
      form={form}
      header={<Header closes title={t('groups.shareTitle')} />}
      action={t(
        form.status?.code === 'unreachable' ? 'common.retry' : 'common.share',
      )}
    >
      {groups.length > 0 && (
        <ChipGroup
          label={t('groups.shareWith')}
          options={groups.map(({ id, name }) => ({
            value: id,
            label: name ?? t('groups.unnamed'),
          }))}
          value={form.values.groupId}
          onChange={choose}
        />
      )}
      <AddGroup
        compact
        kind="secondary"
        onCreated={choose}
        className="-mt-2 self-start"
      />
      <Field label={t('prayer.cardTitle')} {...form.field('title')} />
      <Field
        label={t('groups.message')}
        hint={t('groups.messageHint')}
        multiline
        {...form.field('body')}
      />
      <Button
        kind="quiet"
        icon={faShareNodes}
        label={t('groups.sendPlain')}
        onPress={sendPlain}
      />
    </FormScreen>
  );
};

const SharePrayer = ({ route }) => (
  <CardGate
    id={route.params.id}
    title={useTranslation().t('groups.shareTitle')}
  >
    {card => <ShareForm card={card} />}
  </CardGate>
);

export default SharePrayer;
