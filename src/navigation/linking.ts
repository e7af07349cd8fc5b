import type { LinkingOptions } from '@react-navigation/native';

import { STACK_SCREENS, type StackParams } from './routes';
import { TAB_ICONS } from './tabs';

function buildPaths(routeNames: string[]): Record<string, string> {
  return Object.fromEntries(
    routeNames.map((name) => [name, name.replace(/(?!^)[A-Z]/g, '-$&').toLowerCase()]),
  );
}

/** A route's link is its name in kebab case, with its ids as the query: rifqa://booking?id=… */
export const linking: LinkingOptions<StackParams> = {
  prefixes: ['rifqa://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...buildPaths(Object.keys(STACK_SCREENS)),
      Tabs: { screens: buildPaths(Object.keys(TAB_ICONS)) },
    },
  },
};
