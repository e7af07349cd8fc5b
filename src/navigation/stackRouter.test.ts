import { CommonActions, StackActions, StackRouter } from '@react-navigation/native';

import { targetCallingScreen } from './stackRouter';

const OPTIONS = { routeNames: ['Tabs', 'Pet', 'EditPet'], routeParamList: {}, routeGetIdList: {} };

/** Returns the route names after `action`. Each route's key is its name. */
function applyAction(routeNames, action) {
  const router = StackRouter({});
  const routes = routeNames.map((name) => ({ name, key: name }));
  const state = router.getRehydratedState({ routes }, OPTIONS);
  const nextState = targetCallingScreen(router).getStateForAction(state, action, OPTIONS);
  return nextState.routes.map(({ name }) => name);
}

test.each([CommonActions.goBack(), StackActions.replace('EditPet')])(
  '$type from a closed screen changes nothing',
  (action) => {
    expect(applyAction(['Tabs', 'Pet'], { ...action, source: 'EditPet' })).toEqual(['Tabs', 'Pet']);
  },
);

test('goBack from a covered screen removes only that screen', () => {
  const action = { ...CommonActions.goBack(), source: 'EditPet' };

  expect(applyAction(['Tabs', 'EditPet', 'Pet'], action)).toEqual(['Tabs', 'Pet']);
});

test('Android’s Back, which has no source, removes the top screen', () => {
  expect(applyAction(['Tabs', 'Pet'], CommonActions.goBack())).toEqual(['Tabs']);
});
