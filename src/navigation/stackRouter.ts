import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

const SOURCE_ACTION_TYPES = ['GO_BACK', 'REPLACE'];

/**
 * Applies `goBack` and `replace` to the calling screen. By default they apply to the top screen,
 * which is another one when a save finishes after the user has left or opened a notification.
 */
export function targetCallingScreen<State extends NavigationState, Action extends NavigationAction>(
  router: Router<State, Action>,
): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) => {
      if (!action.source || !SOURCE_ACTION_TYPES.includes(action.type)) {
        return router.getStateForAction(state, action, options);
      }
      return router.getStateForAction(state, { ...action, target: state.key }, options) ?? state;
    },
  };
}
