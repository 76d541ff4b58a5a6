import {notificationCentre} from './notificationCentre';

jest.mock('@notifee/react-native', () => require('./notifee'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

beforeEach(() => notificationCentre.reset());
