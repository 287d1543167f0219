import ErrorBanner from './ErrorBanner';
import Sheet from './Sheet';
import SubmitButton from './SubmitButton';

/** A sheet round the fields of a `useForm` form. Its button says `action`, or Save. */
const FormSheet = ({ form, action, children, ...props }) => (
  <Sheet footer={<SubmitButton form={form} label={action} />} {...props}>
    <ErrorBanner error={form.status} />
    {children}
  </Sheet>
);

export default FormSheet;
