import type { ReactElement } from 'react';
import { Text } from 'react-native';

export function FirstLoadScreen(): ReactElement {
  return <Text>Connect once to download the game data</Text>;
}
