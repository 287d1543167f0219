import {
  faCopy,
  faLink,
  faShareNodes,
} from '@fortawesome/free-solid-svg-icons';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ErrorBanner from '../../../components/common/ErrorBanner';
import Field from '../../../components/common/Field';
import IconButton from '../../../components/common/IconButton';
import Text from '../../../components/common/Text';
import InviteCode from '../../../components/invites/InviteCode';
import { useShareText } from '../../../components/useShareText.js';
import { useApp } from '../../../context/AppContext';
import { useToast } from '../../../context/ToastContext';
import { copyText } from '../../../device/clipboard';

const InviteCard = ({ groupId }) => {
  const { t } = useTranslation();
  const toast = useToast();
  const share = useShareText();
  const { groups } = useApp();
  const invite = useMutation({ mutationFn: () => groups.invite(groupId) });
  const link = invite.data;
  const copy = () =>
    copyText(link).then(() => toast.success(t('common.copied')), toast.error);

  return (
    <Card large className="gap-3">
      <Text variant="section" level={2}>
        {t('groups.inviteTitle')}
      </Text>
      <Text tone="inkSoft">{t('groups.inviteText')}</Text>
      <ErrorBanner error={invite.error} />
      {link ? (
        <>
          <InviteCode link={link} />
          <Field
            hideLabel
            readOnly
            label={t('groups.inviteTitle')}
            value={link}
            trailing={
              <IconButton
                kind="bare"
                icon={faCopy}
                label={t('common.copy')}
                onPress={copy}
              />
            }
          />
          <Button
            icon={faShareNodes}
            label={t('groups.sendLink')}
            onPress={() => share(link)}
          />
        </>
      ) : (
        <Button
          icon={faLink}
          label={t('groups.makeLink')}
          busy={invite.isPending}
          onPress={invite.mutate}
        />
      )}
    </Card>
  );
};

export default InviteCard;
