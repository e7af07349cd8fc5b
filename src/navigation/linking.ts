import { findFocusedRoute, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { validateLink } from './linkRules';
import { subscribeToLinks, takePendingLink } from './pendingLink';
import { STACK_SCREENS, type StackParams } from './routes';
import { type Role, TAB_ICONS } from './tabs';

function buildPaths(routeNames: string[]): Record<string, string> {
  return Object.fromEntries(
    routeNames.map((name) => [name, name.replace(/(?!^)[A-Z]/g, '-$&').toLowerCase()]),
  );
}

const CONFIG: LinkingOptions<StackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    ...buildPaths(Object.keys(STACK_SCREENS)),
    Tabs: { screens: buildPaths(Object.keys(TAB_ICONS)) },
  },
};

/**
 * A route's link is its name in kebab case, with its ids as the query: rifqa://booking?id=…
 * An invalid link is ignored, as is any link during sign-up, when there is no `role`.
 */
export function createLinking(role: Role | null | undefined): LinkingOptions<StackParams> {
  return {
    prefixes: ['rifqa://'],
    config: CONFIG,
    getInitialURL: takePendingLink,
    subscribe: subscribeToLinks,
    getStateFromPath: (path, config) => {
      const state = getStateFromPath(path, config);
      const route = state && findFocusedRoute(state);
      const params = route && role && validateLink(route.name, route.params ?? {}, role);
      if (!params) return undefined;
      Object.assign(route, { params });
      return state;
    },
  };
}
