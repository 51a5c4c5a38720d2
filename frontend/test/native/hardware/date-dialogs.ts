import { NativeModules } from 'react-native';

/** Android's date and time dialogs, which the picker's real JavaScript opens. */
export const openDialog = jest.fn(async (_options: object): Promise<object> => ({
  action: 'dismissedAction',
}));

for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: openDialog, dismiss: async () => true };
}
