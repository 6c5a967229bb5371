import { commentSchema } from '@scanline-scout/common/schemas/comments.js';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useJoiForm } from '../../hooks/useJoiForm.js';
import { useSignInGate } from '../../hooks/useSignInGate.js';
import { invalidateComments, postComment } from '../../service/comments.js';
import { applyServerError } from '../../utils/forms.js';
import { createRandomId } from '../../utils/randomId.js';
import Button from '../ui/Button.js';
import FormField from '../ui/FormField.js';
import Notice from '../ui/Notice.js';

const CommentForm = ({ setId }) => {
  const { tw } = useTheme();
  const queryClient = useQueryClient();
  const runSignedIn = useSignInGate();
  // Every attempt at one comment sends the same id.
  const [clientId, setClientId] = useState(createRandomId);
  const form = useJoiForm(commentSchema, { defaultValues: { body: '' } });
  const { errors, isSubmitting } = form.formState;
  const hasText = form.watch('body').trim() !== '';
  useDiscardGuard(hasText);

  const saveComment = async (comment) => {
    try {
      await postComment(setId, { ...comment, clientId });
      setClientId(createRandomId());
      form.reset();
      Keyboard.dismiss();
      invalidateComments(queryClient);
    } catch (error) {
      applyServerError(form, error);
    }
  };

  const postButton = (
    <Button
      label="Post"
      aria-label="Post comment"
      isCompact
      isLoading={isSubmitting}
      isDisabled={!hasText}
      onPress={form.handleSubmit((comment) => runSignedIn(() => saveComment(comment)))}
      style={tw`m-1.5 min-w-16 self-end rounded-lg`}
    />
  );

  return (
    <>
      <FormField
        control={form.control}
        name="body"
        aria-label="Add a comment"
        placeholder="Add a comment"
        multiline
        trailing={postButton}
      />
      <Notice message={errors.root?.message} />
    </>
  );
};

export default CommentForm;
