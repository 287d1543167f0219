import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import ErrorBanner from '../common/ErrorBanner';

/** A button for a change on the server that cannot be undone. It asks first. */
const ConfirmButton = ({ title, text, onConfirm, ...props }) => {
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const change = useMutation({ mutationFn: onConfirm, onSuccess: close });

  const ask = () => {
    change.reset();
    setIsAsking(true);
  };

  return (
    <>
      <Button kind="quietAlarm" onPress={ask} {...props} />
      {isAsking && (
        <Dialog
          title={title}
          text={text}
          confirmLabel={props.label}
          busy={change.isPending}
          onConfirm={change.mutate}
          onClose={close}
        >
          <ErrorBanner error={change.error} />
        </Dialog>
      )}
    </>
  );
};

export default ConfirmButton;
