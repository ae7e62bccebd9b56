import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { AttachmentsField } from '../src/components/files/AttachmentsField';
import { useSchemaForm } from '../src/components/forms/useSchemaForm';
import { FormDialog } from '../src/components/overlays/FormDialog';
import { pickDocuments, takePhoto } from '../src/services/files/pickers';
import { loadStore } from '../src/store/store';

jest.mock('../src/services/files/pickers', () => ({
  takePhoto: jest.fn(),
  pickDocuments: jest.fn(),
}));
jest.mock('../src/services/files/transfer', () => ({
  getFileSize: async () => 1024,
  postFile: async (_url, { file }) => ({ status: 201, text: JSON.stringify({ path: file.name }) }),
}));

// The dialog's and the toast's animations would otherwise update outside `act`.
jest.useFakeTimers();

const createPdf = (name) => ({ uri: `file:///${name}`, name, mime: 'application/pdf' });
const pressButton = (name) =>
  act(async () => void fireEvent.press(screen.getByRole('button', { name })));

function FileForm({ maxCount, onSubmit }) {
  const form = useSchemaForm(z.object({ files: z.unknown() }), { files: null });
  return (
    <FormDialog
      icon="attach"
      title="Files"
      confirmLabel="Save"
      form={form}
      onSubmit={onSubmit}
      onClose={jest.fn()}
    >
      <AttachmentsField form={form} name="files" label="Attachments" maxCount={maxCount} />
    </FormDialog>
  );
}

async function renderForm(maxCount) {
  const onSubmit = jest.fn();
  render(
    <Provider store={await loadStore()}>
      <FileForm maxCount={maxCount} onSubmit={onSubmit} />
    </Provider>,
  );
  return onSubmit;
}

/** Presses Save while the picker is still preparing its file. Returns a function that completes it. */
async function submitBeforePickerResolves() {
  let resolvePicker;
  pickDocuments.mockReturnValue(new Promise((resolve) => (resolvePicker = resolve)));
  await pressButton('PDF');
  await pressButton('Save');
  return () => act(async () => resolvePicker([createPdf('receipt.pdf')]));
}

test('a denied camera offers Settings', async () => {
  await renderForm();
  takePhoto.mockResolvedValue('denied');
  await pressButton('Camera');
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('a submit waits for a file that the picker is still preparing', async () => {
  const onSubmit = await renderForm();
  const completePicker = await submitBeforePickerResolves();
  await completePicker();
  expect(onSubmit.mock.calls).toEqual([[{ files: ['receipt.pdf'] }]]);
});

test('a form that is closed while it waits is not submitted', async () => {
  const onSubmit = await renderForm();
  const completePicker = await submitBeforePickerResolves();
  screen.unmount();
  await completePicker();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a sixth file is left out with a message', async () => {
  const showToast = jest.spyOn(Toast, 'show');
  await renderForm();
  pickDocuments.mockResolvedValue([...'abcdef'].map(createPdf));
  await pressButton('PDF');
  await waitFor(() => expect(screen.getAllByText('Attached')).toHaveLength(5));
  expect(showToast.mock.lastCall[0]).toMatchObject({
    type: 'error',
    text1: 'Some files were left out. The limit is 5.',
  });
});

test('a field for one file holds its path, not an array', async () => {
  const onSubmit = await renderForm(1);
  pickDocuments.mockResolvedValue([createPdf('contract.pdf')]);
  await pressButton('PDF');
  await pressButton('Save');
  expect(onSubmit).toHaveBeenCalledWith({ files: 'contract.pdf' });
});
