import { useController } from 'react-hook-form';
import Field from './Field.js';

/** Binds `component`, a `Field` by default, to the react-hook-form value `name`. */
const FormField = ({ control, name, component: Component = Field, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name });

  return (
    <Component
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormField;
