jest.mock('@dr.pogodin/react-native-fs', () => ({
  mkdir: jest.fn(async () => {}),
}));
