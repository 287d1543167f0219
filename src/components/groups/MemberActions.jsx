import { faCheck, faHandsPraying } from '@fortawesome/free-solid-svg-icons';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../constants/routes.js';
import { useApp } from '../../context/AppContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/useCalendar.js';
import { useRecords } from '../../context/useRecords.js';
import { toDay } from '../../rules/days.js';
import Button from '../common/Button';

const MemberActions = ({ request, isOnCard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { groups } = useApp();
  const today = useToday();
  const card = useRecords('prayerCards')?.find(
    ({ requestId }) => requestId === request.id,
  );
  const pray = useMutation({
    mutationFn: () => groups.markPrayed(request),
    onError: toast.error,
  });
  const save = useMutation({
    mutationFn: () => groups.saveAsCard(request),
    onSuccess: () => toast.success(t('groups.savedCard')),
    onError: toast.error,
  });
  const hasPrayed =
    request.prayedAt && toDay(new Date(request.prayedAt)) === today;

  return (
    <>
      <Button
        className="max-w-full"
        compact
        kind={hasPrayed ? 'secondary' : 'main'}
        icon={hasPrayed ? faCheck : faHandsPraying}
        label={t(hasPrayed ? 'groups.prayedToday' : 'groups.iPrayed')}
        busy={pray.isPending}
        onPress={pray.mutate}
      />
      {!isOnCard && (
        <Button
          className="max-w-full"
          compact
          kind="quiet"
          label={t(card ? 'groups.openCard' : 'groups.saveCard')}
          busy={save.isPending}
          onPress={() =>
            card
              ? navigation.navigate(ROUTES.prayerCard, { id: card.id })
              : save.mutate()
          }
        />
      )}
    </>
  );
};

export default MemberActions;
