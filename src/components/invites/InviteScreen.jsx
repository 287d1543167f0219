import { faLinkSlash, faServer } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { openLink } from '../../device/links';
import { inviteLink } from '../../rules/inviteLinks.js';
import Banner from '../common/Banner';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import Header from '../common/Header';
import Screen from '../common/Screen';
import OpenInApp from './OpenInApp';

/**
 * The frame of an invite from `useInvite`. Its children say what it is for.
 * `action` accepts it, and shows only to someone signed in on the invite's server.
 * One that `isClosed` offers no way to join.
 */
const InviteScreen = ({ invite, isClosed, action, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { session, user } = useApp();
  const serverUrl = useStore(session, state => state.serverUrl);
  const header = <Header closes title={t('invites.title')} />;

  if (!invite) {
    return (
      <Screen column="form" header={header}>
        <EmptyState
          icon={faLinkSlash}
          title={t('invites.missingTitle')}
          text={t('invites.missingText')}
        />
      </Screen>
    );
  }

  const isElsewhere = invite.serverUrl !== serverUrl;
  const enterBy = async route => {
    try {
      if (isElsewhere) {
        await session.changeServer(invite.serverUrl);
      }
      navigation.navigate(route);
    } catch (error) {
      toast.error(error);
    }
  };

  const waysIn = (
    <>
      <Button
        label={t('invites.createAccount')}
        onPress={() => enterBy(ROUTES.createAccount)}
      />
      <Button
        kind="quiet"
        label={t('auth.signIn')}
        onPress={() => enterBy(ROUTES.signIn)}
      />
    </>
  );
  const answer = isElsewhere ? (
    <Button
      label={t('invites.openInBrowser')}
      onPress={() => openLink(inviteLink(invite)).catch(toast.error)}
    />
  ) : (
    action
  );

  return (
    <Screen
      column="form"
      header={header}
      footer={!isClosed && (user ? answer : waysIn)}
    >
      {isElsewhere && (
        <Banner
          icon={faServer}
          title={invite.serverUrl}
          text={t(user ? 'invites.otherServer' : 'invites.newServer')}
        />
      )}
      {!isClosed && <OpenInApp invite={invite} />}
      {children}
    </Screen>
  );
};

export default InviteScreen;
