import { reportTextSchema } from '@scanline-scout/common/schemas/reports.js';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { postReport } from '../../service/reports.js';
import { createSubmitHandler } from '../../utils/forms.js';
import { DUPLICATE_REASON } from './targetTypes.js';

const reportFormSchema = reportTextSchema.keys({
  duplicateOf: Joi.when('reason', {
    is: DUPLICATE_REASON,
    then: Joi.object().messages({ 'object.base': 'Choose the set that this one duplicates.' }),
    otherwise: Joi.strip(),
  }),
});

/** Returns the report `form` and `submitReport`, which calls `onSent` after a success. */
export function useReportForm({ targetType, targetId, onSent }) {
  const form = useJoiForm(reportFormSchema, {
    defaultValues: { reason: '', note: '', duplicateOf: null },
  });

  const submitReport = createSubmitHandler(form, async ({ reason, note, duplicateOf }) => {
    await postReport({ targetType, targetId, reason, note, duplicateOfSetId: duplicateOf?.id });
    form.reset();
    onSent();
  });

  return { form, submitReport };
}
