import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { press, renderPart, settle, type } from '@/testing/render-app';
import { Button, DateField, FormSheet, PickerSheet, SelectField, Sheet, Text, TextField } from '.';

it('a button runs once for a double tap, and again once its work is done', async () => {
  let finish;
  const save = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  await renderPart(<Button label="Save" onPress={save} />);
  const button = screen.getByRole('button');

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(save).toHaveBeenCalledTimes(1);
  expect(button).toBeBusy();

  finish();
  await settle();
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

it('a sheet hides the screen from screen readers only when it is modal', async () => {
  function Example() {
    const [modal, setModal] = useState(false);
    return (
      <>
        <Text>The map</Text>
        <Sheet title="Parcel" modal={modal} onClose={() => {}}>
          <Button label="Dim" onPress={() => setModal(true)} />
        </Sheet>
      </>
    );
  }
  await renderPart(<Example />);
  expect(screen.getByText('The map')).toBeOnTheScreen();
  await press('Dim');
  expect(screen.queryByText('The map')).toBeNull();
});

it('the back button closes the top overlay, and typed text is dropped only after a question', async () => {
  const listeners = [];
  const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.push(listener);
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) };
  });
  const pressBack = () => act(async () => void listeners.findLast((listener) => listener()));
  const onClose = jest.fn();
  function Example() {
    const [note, setNote] = useState('');
    return (
      <FormSheet title="Notes" submitLabel="Save" onSubmit={() => {}} onClose={onClose} isDirty={note !== ''}>
        <TextField label="Note" value={note} onChangeText={setNote} />
      </FormSheet>
    );
  }
  await renderPart(<Example />);
  type('Note', '벌통 있음');

  await pressBack();
  expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  await pressBack();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('벌통 있음');
  expect(onClose).not.toHaveBeenCalled();

  await pressBack();
  await press('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
  spy.mockRestore();
});

it('a date field gives the day that was picked, at either end of it', async () => {
  const onChange = jest.fn();
  await renderPart(<DateField label="Start" value="2027-07-14" onChange={onChange} />);
  for (const picked of [new Date(2027, 6, 16, 0, 0), new Date(2027, 6, 16, 23, 59)]) {
    await press('Start, 14 Jul 2027');
    if (Platform.OS === 'android') DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, picked);
    else {
      fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
      await press('Done');
    }
  }
  expect(onChange.mock.calls).toEqual([['2027-07-16'], ['2027-07-16']]);
});

it('a select gives back the option’s own value, even null', async () => {
  const onChange = jest.fn();
  const options = [
    { value: null, label: 'None' },
    { value: 7, label: 'Column G' },
  ];
  await renderPart(<SelectField label="Area" options={options} value={7} onChange={onChange} />);
  if (Platform.OS === 'ios') await press('Area, Column G');
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 0, 0);
  if (Platform.OS === 'ios') await press('Done');
  expect(onChange.mock.calls).toEqual([[null]]);
});

it('a long picker can be searched', async () => {
  const onPick = jest.fn();
  const options = ['Kim', 'Lee', 'Park', 'Choi', 'Jung', 'Kang', '이기사'].map((label, value) => ({
    label,
    value,
  }));
  await renderPart(<PickerSheet title="Pilot" options={options} onPick={onPick} onClose={() => {}} />);
  type('Search', '기사'.normalize('NFD'));
  expect(screen.queryByText('Kim')).toBeNull();
  await press('이기사');
  expect(onPick).toHaveBeenCalledWith(6);
});
