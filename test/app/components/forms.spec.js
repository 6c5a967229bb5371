import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Joi } from '@scanline-scout/common/schemas/fields.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import FormField from '../../../app/components/ui/FormField.js';
import FormScreen from '../../../app/components/ui/FormScreen.js';
import { ConfirmProvider } from '../../../app/context/ConfirmContext.js';
import { useDiscardGuard } from '../../../app/hooks/useDiscardGuard.js';
import { useJoiForm } from '../../../app/hooks/useJoiForm.js';
import { ApiError } from '../../../app/service/apiClient.js';
import { createStore } from '../../../app/store/store.js';
import { createSubmitHandler } from '../../../app/utils/forms.js';
import { advanceTime, pressButton } from '../support/renderApp.js';

const Stack = createStackNavigator();
const navigationRef = createNavigationContainerRef();
const noteSchema = Joi.object({ note: Joi.string().required().label('Note') });
const saveNote = jest.fn();

const HomeScreen = () => null;

const NoteScreen = ({ navigation }) => {
  const form = useJoiForm(noteSchema, { defaultValues: { note: '' } });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const submitForm = createSubmitHandler(form, async (values) => {
    await saveNote(values);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <FormScreen
      submitLabel="Save"
      onSubmit={submitForm}
      error={form.formState.errors.root?.message}
    >
      <FormField control={form.control} name="note" label="Note" />
    </FormScreen>
  );
};

async function renderForm(note) {
  render(
    <Provider store={createStore()}>
      <ConfirmProvider>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes: [{ name: 'Home' }, { name: 'Note' }] }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Note" component={NoteScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </ConfirmProvider>
    </Provider>,
  );
  fireEvent.changeText(await screen.findByLabelText('Note'), note);
  await advanceTime(0);
}

function getCurrentRouteName() {
  return navigationRef.getCurrentRoute().name;
}

describe('errors', () => {
  test("an invalid value shows the schema's message", async () => {
    await renderForm('');

    await pressButton('Save');

    expect(screen.getByText('Note is required.')).toBeOnTheScreen();
  });

  test.each([
    ['a field of the form', { note: 'That note exists.' }, 'That note exists.'],
    ['an unknown field', { clientId: 'Invalid.' }, 'Not saved.'],
  ])('a server error about %s is shown', async (_name, fields, expectedMessage) => {
    saveNote.mockRejectedValueOnce(new ApiError({ status: 400, message: 'Not saved.', fields }));
    await renderForm('Bright tube');

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('discard guard', () => {
  test('an unchanged form closes without a prompt', async () => {
    await renderForm('');

    await pressButton('Back');

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('a saved form closes without a prompt', async () => {
    await renderForm('Bright tube');

    await pressButton('Save');

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('Discard closes a changed form', async () => {
    await renderForm('Bright tube');
    await pressButton('Back');

    await pressButton('Discard');

    expect(getCurrentRouteName()).toBe('Home');
  });

  test('the hardware back button closes the prompt and keeps the text', async () => {
    await renderForm('Bright tube');
    await pressButton('Back');

    fireEvent(screen.getByTestId('modal'), 'requestClose');
    await advanceTime(0);

    expect(screen.queryByTestId('modal')).toBeNull();
    expect(screen.getByDisplayValue('Bright tube')).toBeOnTheScreen();
  });
});
