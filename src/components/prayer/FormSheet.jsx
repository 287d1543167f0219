import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import Sheet from '../common/Sheet';

/** A sheet round the fields of a `useForm` form. `action` labels its button. */
const FormSheet = ({ form, action, children, ...props }) => (
  <Sheet
    footer={
      <Button
        label={action}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    }
    {...props}
  >
    <ErrorBanner error={form.status} />
    {children}
  </Sheet>
);

export default FormSheet;
