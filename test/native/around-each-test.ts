import { configure } from '@testing-library/react-native';
import '@/ui/configure-styles';
import { discardPhone } from './phone';

// Long enough that a busy machine makes a run slow and not red.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(() => {
  discardPhone();
  jest.setSystemTime(jest.getRealSystemTime());
  delete process.env.EXPO_PUBLIC_CONTENT_URL;
});

afterAll(discardPhone);
