import { faMobileScreen } from '@fortawesome/free-solid-svg-icons';
import { useTranslation } from 'react-i18next';
import { isBrowser, openLink } from '../../device/links';
import { inviteAppLink } from '../../rules/inviteLinks.js';
import Button from '../common/Button';

/** In a browser, hands the invite to the installed app. */
const OpenInApp = ({ invite }) => {
  const { t } = useTranslation();

  return (
    isBrowser && (
      <Button
        compact
        kind="secondary"
        icon={faMobileScreen}
        label={t('invites.openInApp')}
        onPress={() => openLink(inviteAppLink(invite))}
      />
    )
  );
};

export default OpenInApp;
