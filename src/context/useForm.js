import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { validateWith } from '../rules/fields.js';

/**
 * A formik form over a zod schema. What `onSubmit` throws becomes `form.status`,
 * and the typed values stay. `form.field(name)` gives a Field its props.
 */
export const useForm = ({ schema, initialValues, onSubmit }) => {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues,
    validate: validateWith(schema),
    onSubmit: async (values, { setStatus }) => {
      setStatus(undefined);
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setStatus(error);
      }
    },
  });

  const field = name => ({
    value: formik.values[name],
    onChangeText: text => formik.setFieldValue(name, text),
    error:
      formik.submitCount > 0 && formik.errors[name]
        ? t(formik.errors[name])
        : undefined,
  });

  return { ...formik, field };
};
