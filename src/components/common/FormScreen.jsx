import ErrorBanner from './ErrorBanner';
import Screen from './Screen';
import SubmitButton from './SubmitButton';

/** A screen round the fields of a `useForm` form. `action`, `busy` and `disabled` are for its button. */
const FormScreen = ({ form, action, busy, disabled, children, ...props }) => (
  <Screen
    column="form"
    error={form.status}
    footer={
      <SubmitButton
        form={form}
        label={action}
        busy={busy}
        disabled={disabled}
      />
    }
    {...props}
  >
    <ErrorBanner error={form.status} />
    {children}
  </Screen>
);

export default FormScreen;
